import {
  cameraColors,
  floatingShadow,
  palettes,
  radius,
  sizes,
  spacing,
  typeScale,
  type TextMetrics,
} from '@/ui/tokens';

/** Declares the design tokens as CSS variables, such as `--color-text-primary` and `--space-lg`. */
export function applyTokens(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(renderTokensCss());
  document.adoptedStyleSheets = [styleSheet];
}

function renderTokensCss(): string {
  const darkTheme = `color-scheme: dark; ${declareVariables('color', palettes.dark, String)}`;
  return `
    :root {
      color-scheme: light;
      --shadow-floating: ${floatingShadow};
      ${declareVariables('color', palettes.light, String)}
      ${declareVariables('camera', cameraColors, String)}
      ${declareVariables('space', spacing, formatPixels)}
      ${declareVariables('radius', radius, formatPixels)}
      ${declareVariables('size', sizes, formatPixels)}
      ${declareVariables('font', typeScale, formatFont)}
    }
    :root[data-theme='dark'] { ${darkTheme} }
    @media (prefers-color-scheme: dark) { :root { ${darkTheme} } }
  `;
}

function declareVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}-${kebabName}: ${formatValue(value)};`;
    })
    .join(' ');
}

function formatPixels(value: number): string {
  return `${value}px`;
}

function formatFont({ fontWeight, fontSize, lineHeight }: TextMetrics): string {
  return `${fontWeight} ${fontSize}px / calc(${lineHeight}px * var(--line-scale)) var(--family)`;
}
