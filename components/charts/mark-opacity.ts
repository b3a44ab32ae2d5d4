const UNSELECTED_OPACITY = 0.35;

/** Fades a bar or slice while another one is selected. */
export function getMarkOpacity<Key>(key: Key, selectedKey: Key | undefined): number {
  return selectedKey === undefined || selectedKey === key ? 1 : UNSELECTED_OPACITY;
}
