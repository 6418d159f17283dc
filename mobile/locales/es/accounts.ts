import type {accounts as english} from '../en/accounts';

export const accounts: typeof english = {
  empty: {
    title: 'Conecta una cuenta para empezar',
    text: 'Usa una cuenta de empresa o de creador de Instagram, o una página de Facebook que administres.',
  },
  connect: {
    instagram: 'Conectar Instagram',
    facebook: 'Conectar página de Facebook',
  },
  promise:
    'Replywren solo escribe a quienes comentan primero. Nunca crea publicaciones ni sigue a nadie.',
  status: {
    connected: 'Conectada',
    needs_reconnect: 'Hay que reconectar',
    disconnected: 'Desconectada',
  },
  connecting: 'Conectando tu cuenta…',
  justConnected_one: 'Cuenta conectada.',
  justConnected_other: '{{count, number}} cuentas conectadas.',
  notConnected: 'No se pudo conectar',
  loginErrors: {
    access_denied:
      'Se canceló el inicio de sesión y nada cambió. Inténtalo de nuevo cuando quieras.',
    expired: 'Ese inicio de sesión venció o ya se usó. Empieza de nuevo.',
    missing_permissions:
      'Replywren necesita leer comentarios y enviar mensajes. Inténtalo de nuevo y deja todos los permisos activados.',
    no_pages:
      'Facebook no compartió ninguna página. Inténtalo de nuevo y elige una que administres.',
    platform_failed:
      'Instagram o Facebook no terminó el inicio de sesión. Inténtalo de nuevo en un momento.',
  },
  picker: {
    title: 'Elige las páginas',
    connect: 'Conectar',
  },
  nextStep: {
    text: 'Falta un paso: elige una palabra y escribe tu mensaje.',
    action: 'Crear automatización',
  },
  reconnect: {
    text: 'Replywren perdió el acceso y no está enviando respuestas. Inicia sesión otra vez para reanudarlas.',
    action: 'Reconectar',
    label: 'Reconectar {{name}}',
  },
  resume: {
    text_one:
      '{{count, number}} automatización se pausó al desconectar esta cuenta.',
    text_other:
      '{{count, number}} automatizaciones se pausaron al desconectar esta cuenta.',
    action_one: 'Reanudarla',
    action_other: 'Reanudarlas',
  },
  textOnly: {
    label: 'Enviar enlaces como texto',
    hint: 'Instagram rechazó un botón de esta cuenta. Desactívalo para volver a probar con botones.',
  },
  backlog: {
    title: '{{waiting, number}} en espera, cerca de {{duration}}',
    text: 'Meta limita la velocidad de envío de {{name}}. Las respuestas salen solas, por orden de llegada.',
  },
  disconnect: {
    action: 'Desconectar',
    label: 'Desconectar {{name}}',
    title: '¿Desconectar {{name}}?',
    text: 'Sus automatizaciones se pausarán y las respuestas pendientes no se enviarán. Tu actividad se conserva.',
  },
};
