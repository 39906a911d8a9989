import { StyleSheet } from 'react-native';

// Each function takes an element of `screen.toJSON()`, rendered with native styles.

const MIN_TARGET_SIZE = 44;
const MIN_FONT_SCALE_LIMIT = 1.25;
const REQUIRED_STATES = {
  radio: 'checked',
  checkbox: 'checked',
  switch: 'checked',
  tab: 'selected',
};
// OtpInput's boxes take no accessibility props. They only focus the labeled input above them.
// StaticMapView renders markers as views; a real map draws them as fixed-size images.
const EXEMPT_TEST_IDS = ['otp-input', 'map'];

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function getChildElements(element) {
  return element.children?.filter((child) => typeof child !== 'string') ?? [];
}

function isHidden({ props }) {
  return props['aria-hidden'] || props.importantForAccessibility === 'no-hide-descendants';
}

function isPressable({ props }) {
  return props.accessible && props.onClick !== undefined;
}

function isControl(element) {
  return isPressable(element) || element.type === 'TextInput';
}

function hasDescendant(element, predicate) {
  return getChildElements(element)
    .filter((child) => !isHidden(child))
    .some((child) => predicate(child) || hasDescendant(child, predicate));
}

function getText(node) {
  if (typeof node === 'string') {
    return node;
  }
  return isHidden(node) ? '' : (node.children ?? []).map(getText).join('');
}

function getAccessibleName(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

/** A lower bound, because Jest has no layout. */
function estimateHeight(element) {
  const style = getStyle(element);
  const childHeights = getChildElements(element).map(estimateHeight);
  const childrenHeight = style.flexDirection?.startsWith('row')
    ? Math.max(0, ...childHeights)
    : childHeights.reduce((sum, height) => sum + height, 0);
  const { padding = 0, paddingTop = padding, paddingBottom = padding, minHeight = 0 } = style;
  const contentHeight = style.lineHeight ?? childrenHeight;

  return style.height ?? Math.max(minHeight, paddingTop + contentHeight + paddingBottom);
}

function isTargetTooSmall(element) {
  const { width, minWidth, top, bottom } = getStyle(element);
  const fillsParent = top === 0 && bottom === 0;
  return (
    !fillsParent &&
    Math.min(estimateHeight(element), width ?? minWidth ?? Infinity) < MIN_TARGET_SIZE
  );
}

function lacksState({ props }) {
  const stateName = REQUIRED_STATES[props.role];
  return stateName && typeof props.accessibilityState?.[stateName] !== 'boolean';
}

function blocksFontScaling({ props }) {
  // The wordmark is a logo, which WCAG exempts.
  const isLimited =
    props.testID !== 'wordmark' && props.maxFontSizeMultiplier < MIN_FONT_SCALE_LIMIT;
  return props.allowFontScaling === false || isLimited;
}

function hasFixedHeightAroundText(element) {
  const hasFixedHeight = typeof getStyle(element).height === 'number';
  const holdsText = element.type === 'TextInput' || getText(element) !== '';
  // FlashList sets its container's height to that of the rows, which it positions absolutely.
  const isMeasured = getChildElements(element).some((child) => 'index' in child.props);
  return hasFixedHeight && holdsText && !isMeasured && element.type !== 'RCTScrollView';
}

const VIOLATION_CHECKS = {
  'has no role': (element) => isPressable(element) && !element.props.role,
  'has no name': (element) => isControl(element) && !getAccessibleName(element),
  'has no state': lacksState,
  'is under 44 pt': (element) => isControl(element) && isTargetTooSmall(element),
  'blocks font scaling': blocksFontScaling,
  'has a fixed height around text': hasFixedHeightAroundText,
  'hides a nested control from VoiceOver': (element) =>
    element.props.accessible && hasDescendant(element, isControl),
  'has a value that replaces its name in TalkBack': ({ props }) =>
    props.accessibilityValue?.text && !props.accessibilityLabel,
  'ignores aria-label': ({ type, props }) =>
    props['aria-label'] && !['View', 'Text', 'TextInput'].includes(type),
  'ignores className': ({ props }) => props.className || props.contentContainerClassName,
  'has a string outside Text': ({ type, children }) =>
    type !== 'Text' && children?.some((child) => typeof child === 'string'),
};

/** Describes each accessibility or rendering fault in the part of `element` that is not hidden. */
export function listViolations(element) {
  if (isHidden(element) || EXEMPT_TEST_IDS.includes(element.props.testID)) {
    return [];
  }
  const violations = Object.entries(VIOLATION_CHECKS)
    .filter(([, isViolated]) => isViolated(element))
    .map(([description]) => `${element.type} "${getAccessibleName(element)}" ${description}`);
  return [...violations, ...getChildElements(element).flatMap(listViolations)];
}
