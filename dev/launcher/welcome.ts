import {addressesOf, type Ports} from '../addresses';
import {salon, team} from '../demo/salon';

export function welcome(ports: Ports): string {
  const {appUrl, functionsUrl} = addressesOf(ports);
  const logIns = team.map(
    ({contact, name, role}) => `  ${contact.padEnd(20)}${name}, ${role}`,
  );
  return `
  App           ${appUrl}
  Booking page  ${functionsUrl}/site/${salon.slug}
  Outbox        ${functionsUrl}/dev/outbox

Sign in with any address or mobile number to open a salon of your own, or as
someone from ${salon.name}. The code arrives here and in the outbox.

${logIns.join('\n')}

Szalonka is ready`;
}
