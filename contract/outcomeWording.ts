import type {EventStatus} from './event';
import type {FailureCode} from './failures';
import type {Language} from './user';

interface OutcomeWording {
  statuses: Record<EventStatus, string>;
  failures: Record<FailureCode, string>;
}

/** For the app, the API and the CSV. Spanish and Portuguese are model-translated. */
export const OUTCOME_WORDING: Record<Language, OutcomeWording> = {
  en: {
    statuses: {
      queued: 'Queued',
      waiting_follow: 'Waiting for follow',
      sent: 'Sent',
      failed: 'Failed',
      skipped: 'Skipped',
    },
    failures: {
      already_replied: 'Already replied',
      limit_reached: 'Monthly limit reached',
      stopped: 'Stopped before it was sent',
      no_details: 'No price or link set for this post',
      reconnect: 'Reconnect your account',
      blocked: "This person doesn't accept messages",
      busy: 'The platform is busy, not sent',
      too_old: 'Comment too old to reply',
      follow_expired: 'Follow not confirmed in time',
      unconfirmed: "Couldn't confirm delivery",
      button_refused: 'Instagram refused the button',
      messages_off: 'Access to messages is turned off for this account',
      other_app: 'Another app is handling your messages',
      refused: 'The platform refused this reply',
    },
  },
  es: {
    statuses: {
      queued: 'En cola',
      waiting_follow: 'Falta que te siga',
      sent: 'Enviada',
      failed: 'Fallida',
      skipped: 'Omitida',
    },
    failures: {
      already_replied: 'Ya se le respondió',
      limit_reached: 'Límite mensual alcanzado',
      stopped: 'Se detuvo antes de enviarse',
      no_details: 'Esta publicación no tiene precio o enlace',
      reconnect: 'Vuelve a conectar tu cuenta',
      blocked: 'Esta persona no acepta mensajes',
      busy: 'La plataforma está ocupada, no se envió',
      too_old: 'El comentario es demasiado antiguo para responder',
      follow_expired: 'No confirmó a tiempo que te sigue',
      unconfirmed: 'No se pudo confirmar la entrega',
      button_refused: 'Instagram rechazó el botón',
      messages_off: 'El acceso a los mensajes está desactivado en esta cuenta',
      other_app: 'Otra app está gestionando tus mensajes',
      refused: 'La plataforma rechazó esta respuesta',
    },
  },
  'pt-BR': {
    statuses: {
      queued: 'Na fila',
      waiting_follow: 'Falta seguir',
      sent: 'Enviada',
      failed: 'Falhou',
      skipped: 'Ignorada',
    },
    failures: {
      already_replied: 'Já recebeu resposta',
      limit_reached: 'Limite mensal atingido',
      stopped: 'Interrompida antes do envio',
      no_details: 'Este post não tem preço ou link',
      reconnect: 'Reconecte sua conta',
      blocked: 'Esta pessoa não aceita mensagens',
      busy: 'A plataforma está ocupada, não foi enviada',
      too_old: 'Comentário antigo demais para responder',
      follow_expired: 'Não confirmou a tempo que segue você',
      unconfirmed: 'Não foi possível confirmar a entrega',
      button_refused: 'O Instagram recusou o botão',
      messages_off: 'O acesso às mensagens está desativado nesta conta',
      other_app: 'Outro app está cuidando das suas mensagens',
      refused: 'A plataforma recusou esta resposta',
    },
  },
};
