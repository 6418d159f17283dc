import type {Texts} from './en';

/** Model-translated. */
export const es: Texts = {
  someone: 'Alguien',
  anyComment: 'Cualquier comentario',
  questions: (operator, email) => `¿Dudas? Escribe a ${operator}: ${email}.`,
  signIn: code => ({
    title: `${code} es tu código de Replywren`,
    body: `Tu código de acceso es ${code}. Sirve una sola vez, durante diez minutos.\n\nSi no lo pediste, puedes ignorar este correo.`,
  }),
  replied: (handle, others) => ({
    title:
      others === 0
        ? `Respondimos a ${handle}`
        : `Respondimos a ${handle} y a ${others} más`,
    body: `${handle} recibió tu mensaje. Mira los detalles en Actividad, en Replywren.`,
  }),
  limitReached: resetDate => ({
    title: 'Límite mensual alcanzado',
    body: `Usaste todas tus respuestas hasta el ${resetDate}. Quienes comenten quedan 7 días en tu lista de espera. Mejora tu plan en Ajustes, Plan para responderles.`,
  }),
  reconnect: account => ({
    title: `Vuelve a conectar tu cuenta ${account}`,
    body: `Replywren perdió el acceso a ${account} y sus respuestas se detuvieron. Abre Cuentas y toca Reconectar.`,
  }),
  messages_off: account => ({
    title: `Las respuestas de ${account} se detuvieron`,
    body: `El acceso a los mensajes está desactivado en ${account}. Actívalo en los ajustes de mensajes de la cuenta y luego responde a tu lista de espera.`,
  }),
  other_app: account => ({
    title: `Las respuestas de ${account} se detuvieron`,
    body: `Otra app está gestionando los mensajes de ${account}. Desconéctala o elige Replywren como predeterminada y luego responde a tu lista de espera.`,
  }),
  textOnly: account => ({
    title: `Instagram rechazó un botón de ${account}`,
    body: `Las respuestas de ${account} ahora salen como texto, con el enlace escrito. Puedes volver a activar los botones en Cuentas.`,
  }),
  csvHeaders: {
    createdAt: 'Fecha (UTC)',
    platform: 'Plataforma',
    automation: 'Automatización',
    commenter: 'Persona',
    comment: 'Comentario',
    word: 'Palabra',
    status: 'Estado',
    reason: 'Motivo',
    message: 'Mensaje enviado',
    sentAt: 'Enviado el (UTC)',
    publicReply: 'Respuesta pública',
    postId: 'Id de la publicación',
  },
};
