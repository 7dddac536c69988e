import fc from 'fast-check';
import {newClient} from '../../src/domain/clients/cards';
import {
  directoryOf,
  findClients,
  likelyDuplicates,
  recentClients,
} from '../../src/domain/clients/search';

const card = (id, fullName, phone = null) =>
  newClient({id: String(id), salonId: 's', fullName, phone}, 1);
const byId = cards => new Map(cards.map(each => [each.id, each]));
const names = cards => cards.map(({fullName}) => fullName);

const directory = directoryOf(
  byId([
    card(1, 'Török Éva', '+36301234567'),
    card(2, 'Csaba Anna', '+36205550011'),
    card(3, 'Cukor Hanna'),
    card(4, 'Ács-Kiss Évi', '+436641234599'),
    card(5, 'Antal Kati 2'),
  ]),
);

test('an empty search lists everyone in Hungarian order', () => {
  expect(names(findClients(directory, ' '))).toEqual([
    'Ács-Kiss Évi',
    'Antal Kati 2',
    'Cukor Hanna',
    'Csaba Anna',
    'Török Éva',
  ]);
});

test.each([
  ['torok eva', ['Török Éva']],
  ['ÉVA tör', ['Török Éva']],
  ['ev', ['Ács-Kiss Évi', 'Török Éva']],
  ['kiss', ['Ács-Kiss Évi']],
  ['anna', ['Csaba Anna']],
  ['kati 2', ['Antal Kati 2']],
  ['06 30/123-45', ['Török Éva']],
  ['+36 (30) 123', ['Török Éva']],
  ['0036205550011', ['Csaba Anna']],
  ['12345', ['Ács-Kiss Évi', 'Török Éva']],
  ['ev 67', ['Török Éva']],
  ['+43 664', ['Ács-Kiss Évi']],
  ['éva anna', []],
])('"%s" finds %j', (query, found) => {
  expect(names(findClients(directory, query))).toEqual(found);
});

test('a likely duplicate has the same name or the same number', () => {
  const like = draft => names(likelyDuplicates(directory, draft));
  expect(like({fullName: 'eva TOROK'})).toEqual(['Török Éva']);
  expect(like({fullName: 'Panni', phone: '+36205550011'})).toEqual([
    'Csaba Anna',
  ]);
  expect(like({fullName: 'Török', phone: '+36301234568'})).toEqual([]);
});

test('following changes gives what starting afresh would', () => {
  const name = fc.constantFrom('Ács', 'Antal', 'Cukor', 'Csaba', 'Ödön', null);
  const batch = fc.array(fc.tuple(fc.nat(12), name), {maxLength: 6});
  fc.assert(
    fc.property(fc.array(batch), batches => {
      let followed = directoryOf(new Map());
      for (const changes of batches) {
        const cards = new Map(followed.cards);
        for (const [id, fullName] of changes) {
          if (fullName) cards.set(String(id), card(id, fullName));
          else cards.delete(String(id));
        }
        followed = directoryOf(cards, followed);
        expect(followed.entries).toEqual(directoryOf(cards).entries);
      }
    }),
    {seed: 6},
  );
});

test('one changed card leaves the entries of the others alone', () => {
  const cards = new Map(directory.cards).set('3', card(3, 'Zala Hanna'));
  const fresh = directoryOf(cards, directory).entries.filter(
    entry => !directory.entries.includes(entry),
  );
  expect(fresh.map(({client}) => client.id)).toEqual(['3']);
});

test('the recent cards are those changed last', () => {
  const cards = [3, 9, 1, 7, 8].map(updatedAt => ({
    ...card(updatedAt, 'Nagy Kata'),
    updatedAt,
  }));
  expect(recentClients(directoryOf(byId(cards)), 3).map(({id}) => id)).toEqual([
    '9',
    '8',
    '7',
  ]);
});
