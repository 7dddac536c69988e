import {plainWords} from '../domain/text';

export type HelpTopic = {
  title: string;
  entries: {question: string; answer: string}[];
};

/** Words match inside longer ones, as Hungarian joins and inflects them. */
export function searchHelp(topics: HelpTopic[], query: string): HelpTopic[] {
  const words = plainWords(query);
  return topics
    .map(({title, entries}) => ({
      title,
      entries: entries.filter(({question, answer}) => {
        const text = plainWords(`${question} ${answer}`).join(' ');
        return words.every(word => text.includes(word));
      }),
    }))
    .filter(({entries}) => entries.length > 0);
}
