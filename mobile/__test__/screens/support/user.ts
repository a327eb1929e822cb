import { configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab)$/;

let commitCount = 0;

/** Pass it to a `Profiler` around the app. */
export function countCommit() {
  commitCount++;
}

const listModals = (root) => root.findAll(({ type }) => type === 'Modal');

/** While one modal is open, iOS can present another only from inside it. */
export function getPresentedModal() {
  const modals = listModals(screen.UNSAFE_root);
  return (Platform.OS === 'ios' && modals[0] ? listModals(modals[0]) : modals).at(-1);
}

/** Queries for what the user can reach: a presented modal covers everything else. */
export function getForeground() {
  const modal = getPresentedModal();
  // A modal is a window of its own, so `aria-hidden` on its React ancestors does not hide it.
  configure({ defaultIncludeHiddenElements: modal !== undefined });
  return within(modal ?? screen.UNSAFE_root);
}

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function listTexts(matcher = /\w/) {
  return getForeground().queryAllByText(matcher).map(getTextContent);
}

/** Like `waitFor`, but a timeout reports the visible text instead of thousands of lines of tree. */
export function waitUntil(assertion) {
  return waitFor(assertion, {
    onTimeout: (error) => new Error(`${error.message}\n\nOn screen: ${listTexts().join(' | ')}`),
  });
}

/** Queries again only after a commit: a query blocks the thread that also runs app and backend. */
function waitForScreen(query) {
  let failure;
  return waitUntil(() => {
    if (failure?.commitCount === commitCount) throw failure.error;
    try {
      return query();
    } catch (error) {
      failure = { commitCount, error };
      throw error;
    }
  });
}

function getOnlyElement(elements, description) {
  if (elements.length === 1) return elements[0];
  throw new Error(`Expected 1 ${description}, found ${elements.length}.`);
}

function getControl(name, { role = CONTROL_ROLES, index, ...state } = {}) {
  const controls = getForeground().queryAllByRole(role, { name, disabled: false, ...state });
  const candidates = index === undefined ? controls : controls.slice(index, index + 1);
  return getOnlyElement(candidates, `control named ${name}`);
}

function getLabelledElement(label) {
  return getOnlyElement(getForeground().queryAllByLabelText(label), `element labelled ${label}`);
}

/** Waits for a control, which must be enabled unless `options.disabled` is true. */
export const findControl = (name, options) => waitForScreen(() => getControl(name, options));

export const findLabelledElement = (label) => waitForScreen(() => getLabelledElement(label));

export function findText(matcher) {
  return waitForScreen(() => {
    if (listTexts(matcher).length === 0) throw new Error(`No text matches ${matcher}.`);
  });
}

/** Ignores the order, which a list's recycled rows do not keep in the tree. */
export function waitForTexts(matcher, expected) {
  return waitForScreen(() => expect(listTexts(matcher).sort()).toEqual([...expected].sort()));
}

export const waitForTextRemoval = (matcher) => waitForTexts(matcher, []);

// Each action finds its element and fires in one tick, so a listener cannot unmount it in between.
export function pressControl(name, options) {
  return waitForScreen(() => fireEvent.press(getControl(name, options)));
}

export async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

export function fillField(label, text) {
  return waitForScreen(() => fireEvent.changeText(getLabelledElement(label), text));
}

export function pullToRefresh() {
  fireEvent(getForeground().UNSAFE_getByType(RefreshControl), 'refresh');
}

/** Waits for the dialog with `title`, since the screen behind it may have a control of that name. */
export async function answerDialog(title, controlName) {
  await findText(title);
  await pressControl(controlName);
}
