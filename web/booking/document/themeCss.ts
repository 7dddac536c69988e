import {kebabCase, pick} from 'es-toolkit';
import {
  memberTone,
  palettes,
  radii,
  scenery,
  type Scheme,
  shadows,
  type Tone,
} from '../../../src/config/tokens';

const TONES = ['warning', 'danger', 'neutral'] as const;

const variables = (selector: string, values: Record<string, string>) =>
  `${selector}{${Object.entries(values)
    .map(([name, value]) => `--${kebabCase(name)}:${value}`)
    .join(';')}}`;

const toneValues = (tone: Tone) => ({
  ...pick(tone, ['fill', 'tint', 'wash', 'line']),
  ink: tone.text,
});

function schemeCss(scheme: Scheme, hues: readonly number[]) {
  const palette = palettes[scheme];
  const {colors, tones} = palette;
  const {glass, sheen, edge, scrim, ...used} = colors;
  const sky =
    scheme === 'light'
      ? {skyTop: scenery.sky[0], skyFoot: scenery.sky[1]}
      : {skyTop: colors.page, skyFoot: scenery.deepSky[1]};
  return [
    variables(':root', {...used, ...sky, error: tones.danger.fill}),
    variables(':root,.accent', toneValues(tones.accent)),
    ...TONES.map(name => variables(`.${name}`, toneValues(tones[name]))),
    ...hues.map(hue => {
      const {tint, text} = memberTone(palette, hue);
      return variables(`.hue${hue}`, {tint, ink: text});
    }),
  ].join('');
}

const shapes = variables(':root', {
  radiusInput: `${radii.input}px`,
  radiusCompact: `${radii.compact}px`,
  radiusCard: `${radii.card}px`,
  shadowCard: shadows.card,
  shadowFloating: shadows.floating,
});

const streetByDay = `.awning{fill:${palettes.light.tones.accent.vivid}}`;

const streetAtNight = Object.entries(scenery.deepStreet)
  .map(([paint, color]) => `.${paint}{fill:${color}}`)
  .join('');

/** The app's tokens as CSS variables, with the member colours that are shown. */
export const themeCss = (hues: readonly number[]) =>
  `${shapes}${schemeCss('light', hues)}${streetByDay}` +
  `@media(prefers-color-scheme:dark){${schemeCss('dark', hues)}${streetAtNight}}`;
