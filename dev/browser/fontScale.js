// react-native-web always reports a font scale of 1 and never scales text.

import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const TEXT_SELECTOR = '[dir], span, input, textarea';

const selectFontScale = state => state.fontScale;

const reportFontScale = store => {
  const { get, addEventListener } = Dimensions;
  // useWindowDimensions needs the same object for as long as nothing changes.
  const scaledDimensions = new WeakMap();

  Dimensions.get = name => {
    const dimensions = get(name);
    const { fontScale } = store.getState();
    if (scaledDimensions.get(dimensions)?.fontScale !== fontScale) {
      scaledDimensions.set(dimensions, { ...dimensions, fontScale });
    }
    return scaledDimensions.get(dimensions);
  };

  Dimensions.addEventListener = (type, listener) => {
    const notifyListener = () =>
      listener({
        window: Dimensions.get('window'),
        screen: Dimensions.get('screen'),
      });
    const subscription = addEventListener(type, notifyListener);
    const unsubscribe = store.subscribe(selectFontScale, notifyListener);
    return {
      remove: () => {
        subscription.remove();
        unsubscribe();
      },
    };
  };
};

/** React alternates between two fibers. The current one holds the element's committed props. */
const findCurrentFiber = element => {
  const readProperty = prefix =>
    element[Object.keys(element).find(key => key.startsWith(prefix))];
  const fiber = readProperty('__reactFiber$');
  const isStale =
    fiber?.alternate?.memoizedProps === readProperty('__reactProps$');
  return isStale ? fiber?.alternate : fiber;
};

/**
 * Returns the props of the Text or TextInput that rendered `element`. Those that limit scaling do
 * not reach the DOM, so they are read from the element's React fiber.
 */
const findTextProps = element => {
  let fiber = findCurrentFiber(element)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.elementType === Text || fiber.elementType === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return null;
};

const scaleText = (element, fontScale) => {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) {
    return;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const style = StyleSheet.flatten(props.style);
  for (const property of ['fontSize', 'lineHeight']) {
    if (style?.[property]) {
      element.style[property] = `${style[property] * scale}px`;
    }
  }
};

/** Applies the simulated phone's `fontScale` to all text and to Dimensions, as a phone does. */
export const installFontScale = store => {
  const scaleAllText = () =>
    document
      .querySelectorAll(TEXT_SELECTOR)
      .forEach(element => scaleText(element, store.getState().fontScale));
  const observer = new MutationObserver(scaleAllText);

  const startScaling = () => {
    scaleAllText();
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['class'],
    });
  };

  reportFontScale(store);
  store.subscribe(selectFontScale, startScaling);
  if (store.getState().fontScale !== 1) {
    startScaling();
  }
};
