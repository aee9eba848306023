import {Dimensions} from 'react-native';
import {switches} from './switches';

/** Icons and drawings keep their size on a phone. */
const SCALABLE = '[style]:not([style*=antoutline], svg *)';

const makeScalable = (style: CSSStyleDeclaration) => {
  for (const property of ['font-size', 'line-height']) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px')) {
      style.setProperty(property, `calc(${value} * var(--text-scale))`);
    }
  }
};

const makeAllScalable = () => {
  const {sheet} = document.getElementById(
    'react-native-stylesheet',
  ) as HTMLStyleElement;
  for (const rule of sheet?.cssRules ?? []) {
    if (rule instanceof CSSStyleRule) {
      makeScalable(rule.style);
    }
  }
  document
    .querySelectorAll<HTMLElement>(SCALABLE)
    .forEach(({style}) => makeScalable(style));
};

/** Stands in for a phone's text size, which react-native-web knows nothing of. */
export const followTextScale = () => {
  const observer = new MutationObserver(makeAllScalable);
  const apply = () => {
    const {textScale} = switches.get();
    document.body.style.setProperty('--text-scale', String(textScale));
    Dimensions.get('window').fontScale = textScale;
    observer.disconnect();
    if (textScale !== 1) {
      makeAllScalable();
      observer.observe(document.body, {childList: true, subtree: true});
    }
  };
  apply();
  switches.subscribe(apply);
  Dimensions.addEventListener('change', apply);
};
