import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

import { renderAndroidAgenda } from './android-agenda';
import { buildIosAgendaProps, IosAgenda } from './ios-agenda';

const APPOINTMENT_URL = 'tallyday://appointments/1';
const ROWS = [
  { kind: 'heading', title: 'Today', detail: 'Wed, Jan 13' },
  { kind: 'item', time: '10:00', title: 'Ana', detail: '', color: '#4E9A62', url: APPOINTMENT_URL },
  { kind: 'note', title: '2 more' },
];
const COLOR_SCHEMES = [
  ['light', LIGHT_THEME.colors.surface],
  ['dark', DARK_THEME.colors.surface],
];

describe('the Android layout', () => {
  const buildTree = (colorScheme) => buildWidgetTree(renderAndroidAgenda(ROWS)[colorScheme]);

  test('opens the appointment of a tapped row', () => {
    const [list] = buildTree('light').children;

    expect(list.children[1].props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: APPOINTMENT_URL },
    });
  });

  test.each(COLOR_SCHEMES)('has the %s background', (colorScheme, expectedColor) => {
    expect(buildTree(colorScheme).props.backgroundColor).toBe(expectedColor);
  });
});

describe('the iOS layout', () => {
  /** Evaluates the layout's source without the app's modules, as the widget extension does. */
  function evaluateLayout(props, colorScheme = 'light') {
    const createElement = (type, elementProps) => ({ type, ...elementProps });
    const viewNames = ['Capsule', 'HStack', 'Link', 'Spacer', 'Text', 'VStack'];
    const renderLayout = runInNewContext(`(${IosAgenda})`, {
      ...modifiers,
      ...Object.fromEntries(viewNames.map((name) => [name, name])),
      _jsx: createElement,
      _jsxs: createElement,
    });
    return renderLayout(props, { colorScheme, widgetFamily: 'systemMedium' });
  }

  test('opens the appointment of a tapped row', () => {
    const { children } = evaluateLayout(buildIosAgendaProps(ROWS));

    expect(children[1]).toMatchObject({ type: 'Link', destination: APPOINTMENT_URL });
  });

  test.each(COLOR_SCHEMES)('has the %s background', (colorScheme, expectedColor) => {
    const layout = evaluateLayout(buildIosAgendaProps(ROWS), colorScheme);

    expect(layout.modifiers).toContainEqual(modifiers.containerBackground(expectedColor, 'widget'));
  });

  test('renders the placeholder, which has no props', () => {
    expect(evaluateLayout({}).type).toBe('Spacer');
  });
});
