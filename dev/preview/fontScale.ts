// Applies a phone's text size setting, which react-native-web does not implement.
import type { ReactNode } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps & { dataSet?: object }, ref: unknown) => ReactNode;
}

/** Writes the scale that each instance's props allow to its `data-font-scale` attribute. */
function annotateComponent(component: unknown, fontScale: number): void {
  const forwardRefComponent = component as ForwardRefComponent;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const dataSet = {
      fontScale: Math.min(fontScale, maxScale || Infinity),
      shrinksToFit: props.adjustsFontSizeToFit,
    };
    return render({ ...props, dataSet }, ref);
  };
}

/** Sets the variables that `preview.css` applies. */
function scaleTexts(): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[data-font-scale]')];
  document.body.classList.remove('scaled-text');
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Number(element.dataset.fontScale);
    return {
      element,
      fontSize: parseFloat(fontSize) * scale,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    element.style.setProperty('--font-size', `${fontSize}px`);
    element.style.setProperty('--line-height', lineHeight);
  }
  document.body.classList.add('scaled-text');
  for (const { element, fontSize } of measurements) {
    if (element.dataset.shrinksToFit === 'true' && element.scrollWidth > element.clientWidth) {
      const fittingSize = Math.floor((fontSize * element.clientWidth) / element.scrollWidth) - 1;
      element.style.setProperty('--font-size', `${fittingSize}px`);
    }
  }
}

/** Does nothing unless `localStorage.fontScale` is set. Call it before the first render. */
export function applyFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale'));
  if (!fontScale) {
    return;
  }
  const overrideDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
  annotateComponent(Text, fontScale);
  annotateComponent(TextInput, fontScale);
  new MutationObserver(scaleTexts).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
