import fc from 'fast-check';

import { insertRow } from '@/dev/testing/factories';
import { addTransaction } from '@/dev/testing/finance-fixture';
import { openTestStore } from '@/dev/testing/test-store';
import { categories } from '@/lib/db/schema/finance';

import { findDropTarget } from './drop-target';
import { addNode, moveNode } from './edit-tree';
import { hasNodeHistory, loadTree } from './queries';
import { buildTree, flattenTree, removeArchivedItems } from './tree';

/** Writes a tree as `parent(child child) root`. */
function formatTree(items) {
  return items
    .map(({ name, children }) => (children.length ? `${name}(${formatTree(children)})` : name))
    .join(' ');
}

function buildNodes(parentsById) {
  return Object.entries(parentsById).map(([id, parent_id], sort_order) => ({
    id,
    name: id,
    parent_id,
    sort_order,
    archived: id === 'archived',
  }));
}

describe('buildTree', () => {
  test('makes a node with a missing parent a root', () => {
    expect(formatTree(buildTree(buildNodes({ a: 'deleted', b: 'a' })))).toBe('a(b)');
  });

  test('makes the members of a cycle roots, and keeps their other children', () => {
    expect(formatTree(buildTree(buildNodes({ a: 'b', b: 'a', c: 'a' })))).toBe('a(c) b');
  });

  test('lists every node exactly once, whatever the parents', () => {
    const idArbitrary = fc.constantFrom(...'abcdef');
    fc.assert(
      fc.property(fc.dictionary(idArbitrary, fc.option(idArbitrary)), (parentsById) => {
        const ids = flattenTree(buildTree(buildNodes(parentsById))).map(({ id }) => id);
        expect(ids.sort()).toEqual(Object.keys(parentsById).sort());
      }),
    );
  });
});

test('archiving a node hides its descendants', () => {
  const roots = buildTree(buildNodes({ a: null, archived: 'a', b: 'archived' }));

  expect(formatTree(removeArchivedItems(roots))).toBe('a');
});

describe('editing a(a1 a2) b c', () => {
  let store;
  beforeEach(async () => {
    store = await openTestStore();
    for (const node of buildNodes({ a: null, a1: 'a', a2: 'a', b: null, c: null })) {
      await insertRow(store, categories, { ...node, kind: 'expense' });
    }
  });

  const readTree = async () => formatTree(await loadTree(store.db, 'expense'));
  const moveCategory = (id, position) =>
    store.write((writer) => moveNode(writer, 'expense', id, { nextSiblingId: null, ...position }));

  test.each([
    ['b', 0, 0, 'a(a1 a2) b c'],
    ['b', 1, 0, 'a(a1 a2) c b'],
    ['c', -99, 3, 'c a(a1 a2) b'],
    ['c', 0, 1, 'a(a1 a2) b(c)'],
    ['b', -1, 0, 'a(a1 b a2) c'],
    ['a2', 0, -1, 'a(a1) a2 b c'],
    ['a', 3, 1, 'b(a(a1 a2)) c'],
    ['a', 1, 2, 'a(a1 a2) b c'],
  ])(
    'dragging %s by %i rows and %i levels gives %s',
    async (id, rowOffset, depthOffset, expected) => {
      const rows = flattenTree(await loadTree(store.db, 'expense'));
      const dragged = rows.find((row) => row.id === id);

      await moveCategory(id, findDropTarget(rows, dragged, { rowOffset, depthOffset }));

      expect(await readTree()).toBe(expected);
    },
  );

  test('adds a node after its siblings', async () => {
    await store.write((writer) => addNode(writer, 'expense', { name: 'a0', parent_id: 'a' }));

    expect(await readTree()).toBe('a(a1 a2 a0) b c');
  });

  test('refuses a move into a descendant', async () => {
    await expect(moveCategory('a', { parentId: 'a1' })).rejects.toThrow('inside itself');
  });

  test('refuses to move an expense category into an income category', async () => {
    const parent = await insertRow(store, categories, { name: 'Tips', kind: 'income' });

    await expect(moveCategory('a', { parentId: parent.id })).rejects.toThrow('in this list');
  });

  test('a node has history only when a transaction uses its subtree', async () => {
    await addTransaction(store, { splits: [{ category_id: 'a1', amount_minor: 100 }] });

    expect(await hasNodeHistory(store.db, 'expense', 'a')).toBe(true);
    expect(await hasNodeHistory(store.db, 'expense', 'b')).toBe(false);
  });
});
