import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {decode} from 'libqp';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK} from '../../scripts/support/ports';

/** An HTTP server that records requests. An `answer` of null never comes. */
export async function startSmsGateway() {
  const gateway = {requests: [], answer: [200, 'result=OK']};
  const server = createServer(async (request, response) => {
    const {method, headers} = request;
    const {searchParams} = new URL(request.url, gateway.url);
    const body = await readText(request);
    gateway.requests.push({method, headers, query: [...searchParams], body});
    if (!gateway.answer) return;
    const [status, answer, answerHeaders] = gateway.answer;
    response.writeHead(status, answerHeaders).end(answer);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return Object.assign(gateway, {
    url: `http://${LOOPBACK}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}

/** An SMTP server that records mail, or refuses it with `refusalCode`. */
export async function startMailServer() {
  const mailServer = {mails: [], refusalCode: null};
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username, password}, _, done) =>
      done(null, {user: `${username}:${password}`}),
    onRcptTo({address}, _, done) {
      const responseCode = mailServer.refusalCode;
      done(responseCode && Object.assign(new Error(address), {responseCode}));
    },
    async onData(stream, {envelope, user}, done) {
      const [headers, ...body] = (await readText(stream)).split('\r\n\r\n');
      mailServer.mails.push({
        user,
        to: envelope.rcptTo.map(({address}) => address).join(),
        headers,
        text: decode(body.join('\n\n')).toString().trim(),
      });
      done();
    },
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return Object.assign(mailServer, {
    env: {
      SMTP_HOST: LOOPBACK,
      SMTP_PORT: String(server.server.address().port),
      SMTP_ENCRYPTION: 'none',
      SMTP_USER: 'szalonka',
      SMTP_FROM: 'Szalonka <ertesites@szalonka.example>',
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  });
}
