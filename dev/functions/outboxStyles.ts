import {type Palette, palettes, radii, shadows} from '../../src/config/tokens';

const colorsOf = ({colors, tones}: Palette) => `
  body { background: ${colors.page}; color: ${colors.text}; --muted: ${colors.muted}; --card: ${colors.card} }
  .sms { --tint: ${tones.accent.tint}; --tone: ${tones.accent.text} }
  .mail { --tint: ${tones.info.tint}; --tone: ${tones.info.text} }
  .push { --tint: ${tones.violet.tint}; --tone: ${tones.violet.text} }`;

export const outboxStyles = `
  ${colorsOf(palettes.light)}
  @media (prefers-color-scheme: dark) { ${colorsOf(palettes.dark)} }
  body { max-width: 640px; margin: 0 auto; padding: 24px 16px; font: 15px/1.45 system-ui, sans-serif }
  h1 { margin: 0; font-size: 26px }
  h2 { margin: 10px 0 0; font-size: 15px }
  main { display: grid; gap: 12px; margin-top: 20px }
  article { padding: 16px; border-radius: ${radii.compact}px; background: var(--card); box-shadow: ${shadows.card} }
  article header { display: flex; align-items: center; gap: 10px }
  article p { margin: 8px 0 0; white-space: pre-line }
  article p, strong { overflow-wrap: anywhere }
  a { color: var(--tone) }
  time { margin-left: auto; font-size: 13px; white-space: nowrap }
  time, .hint { color: var(--muted) }
  .hint { margin: 4px 0 0 }
  .channel, button { background: var(--tint); color: var(--tone) }
  .channel { padding: 2px 10px; border-radius: ${radii.pill}px; font-size: 12px; font-weight: 700; text-transform: uppercase }
  button { min-height: 44px; margin-top: 12px; padding: 0 16px; border: 0; border-radius: ${radii.button}px; font: inherit; cursor: pointer }
  button:active { opacity: 0.6 }
  button b { margin-left: 6px; font: 700 20px ui-monospace, monospace; letter-spacing: 2px }`;
