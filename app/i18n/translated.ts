import type {Language} from '../../contract';

/** The English sets the shape that the other languages must have. */
export function translated<Messages>(
  messages: {en: Messages} & Record<Language, NoInfer<Messages>>,
): Record<Language, Messages> {
  return messages;
}
