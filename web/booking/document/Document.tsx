/** @jsxImportSource preact */
import type {ComponentChildren} from 'preact';
import {palettes, scenery} from '../../../src/config/tokens';
import page from '../../../src/i18n/locales/hu/page.json';
import {paths} from '../paths';

/** One page of the site, short of what every page has. */
export type View = {
  title: string;
  body: ComponentChildren;
  /** Only a page with a preview is for search engines and for sharing. */
  preview?: ComponentChildren;
  /** The salon's, whose privacy notice the page links to. */
  slug?: string;
  /** The colours of the members on it. */
  hues?: number[];
  isLive?: boolean;
};

type Props = {view: View; base: string; css: string; scriptVersion: string};

export function Document({view, base, css, scriptVersion}: Props) {
  return (
    <html lang="hu">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{view.title}</title>
        {view.preview ?? <meta name="robots" content="noindex" />}
        <meta
          name="theme-color"
          media="(prefers-color-scheme:dark)"
          content={palettes.dark.colors.page}
        />
        <meta name="theme-color" content={scenery.sky[0]} />
        <link rel="icon" href={base + paths.icon} />
        {view.isLive && (
          <script defer src={base + paths.script(scriptVersion)} />
        )}
        {/* Inline, so that the first answer is enough to paint the page. */}
        <style dangerouslySetInnerHTML={{__html: css}} />
      </head>
      <body>
        {view.body}
        <footer>
          <b>{page.brand}</b>
          <a class="link" href={base + paths.privacy(view.slug)}>
            {page.privacy.title}
          </a>
        </footer>
      </body>
    </html>
  );
}
