/** @jsxImportSource preact */
import {render} from 'preact-render-to-string';

import {formatDate, formatTime} from '../../src/domain/format';
import {toLocal} from '../../src/domain/salonClock';
import type {OutboxEntry} from './outbox';
import {outboxStyles} from './outboxStyles';
import {codeIn} from './standIns';

const LINK = /(https?:\/\/\S+)/;

const liveScript = `
  const list = document.querySelector('main');
  let shown;
  async function refresh() {
    const response = await fetch('messages').catch(() => null);
    const latest = response?.ok ? await response.text() : shown;
    if (latest !== shown) list.innerHTML = shown = latest;
    setTimeout(refresh, 1000);
  }
  refresh();
  list.addEventListener('click', ({target}) => {
    const code = target.closest('button')?.value;
    if (code) navigator.clipboard.writeText(code);
  });`;

const withLinks = (text: string) =>
  text.split(LINK).map(part =>
    LINK.test(part) ? (
      <a href={part} target="_blank">
        {part}
      </a>
    ) : (
      part
    ),
  );

function MessageCard({channel, to, subject, text, at}: OutboxEntry) {
  const {date, minute} = toLocal(at);
  const code = codeIn(text);
  return (
    <article class={channel}>
      <header>
        <span class="channel">{channel}</span>
        <strong>{to}</strong>
        <time lang="hu">
          {formatDate(date, 'short')} {formatTime(minute)}
        </time>
      </header>
      {subject && <h2 lang="hu">{subject}</h2>}
      <p lang="hu">{withLinks(text)}</p>
      {code && (
        <button value={code}>
          Copy <b>{code}</b>
        </button>
      )}
    </article>
  );
}

function Messages({entries}: {entries: OutboxEntry[]}) {
  if (entries.length === 0) {
    return <article>Nothing yet. Ask for a sign-in code in the app.</article>;
  }
  return <>{entries.map(entry => <MessageCard {...entry} />).reverse()}</>;
}

export const renderMessages = (entries: OutboxEntry[]) =>
  render(<Messages entries={entries} />);

export const renderOutboxPage = (entries: OutboxEntry[]) =>
  `<!doctype html>${render(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Szalonka outbox</title>
        <style dangerouslySetInnerHTML={{__html: outboxStyles}} />
      </head>
      <body>
        <header>
          <h1>Szalonka outbox</h1>
          <p class="hint">
            Every SMS, mail and push lands here, newest first, and goes no
            further.
          </p>
        </header>
        <main>
          <Messages entries={entries} />
        </main>
        <script dangerouslySetInnerHTML={{__html: liveScript}} />
      </body>
    </html>,
  )}`;
