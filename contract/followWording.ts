import type {Language} from './user';

interface FollowWording {
  /** Meta seldom says whether a new commenter follows, so this suits both. */
  opening: (handle: string) => string;
  askForTap: string;
  askForReply: string;
  buttonLabel: string;
}

/** Spanish and Portuguese are model-translated. */
export const FOLLOW_WORDING: Record<Language, FollowWording> = {
  en: {
    opening: handle =>
      `Thanks for your comment! This one is for followers of @${handle}.`,
    askForTap:
      "Once you follow, or if you already do, tap the button or just reply here and we'll send it over.",
    askForReply:
      "Once you follow, or if you already do, just reply here and we'll send it over.",
    buttonLabel: 'I followed',
  },
  es: {
    opening: handle =>
      `¡Gracias por tu comentario! Esto es para quienes siguen a @${handle}.`,
    askForTap:
      'Cuando nos sigas, o si ya lo haces, toca el botón o responde aquí y te lo enviamos.',
    askForReply:
      'Cuando nos sigas, o si ya lo haces, responde aquí y te lo enviamos.',
    buttonLabel: 'Ya te sigo',
  },
  'pt-BR': {
    opening: handle =>
      `Valeu pelo comentário! Isto é para quem segue @${handle}.`,
    askForTap:
      'Depois de seguir, ou se você já segue, toque no botão ou responda aqui que a gente envia.',
    askForReply:
      'Depois de seguir, ou se você já segue, responda aqui que a gente envia.',
    buttonLabel: 'Já estou seguindo',
  },
};

export const defaultFollowPrompt = (
  language: Language,
  handle: string,
): string => {
  const {opening, askForTap} = FOLLOW_WORDING[language];
  return `${opening(handle)} ${askForTap}`;
};
