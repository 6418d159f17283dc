import type {comments as english} from '../en/comments';

export const comments: typeof english = {
  title: 'Comentarios recientes',
  intro:
    'Así le va a «{{name}}» con los comentarios de los últimos 7 días. No se envía nada si no lo pides.',
  paused:
    'Esta automatización está en pausa. Las respuestas esperan hasta que la actives.',
  partial:
    'Hay más comentarios de los que se pueden leer de una vez. Estos son los más recientes.',
  empty: {
    title: 'Sin comentarios en los últimos 7 días',
    text: 'Vuelve cuando alguien comente en las publicaciones de esta automatización.',
  },
  verdicts: {
    match: 'Coinciden',
    near_miss: 'Casi coinciden',
    no_match: 'No coinciden',
    answered: 'Respondidos',
  },
  tickAll: 'Marcar',
  untickAll: 'Desmarcar',
  addWord: 'Añadir la palabra «{{word}}»',
  added: '«{{word}}» ya es palabra clave',
  atMost: 'Es el máximo que puedes responder de una vez.',
  answer_zero: 'Marca los que quieras responder',
  answer_one: 'Responder a {{count, number}} comentario',
  answer_other: 'Responder a {{count, number}} comentarios',
  confirm: {
    title_one: '¿Responder a {{count, number}} comentario?',
    title_other: '¿Responder a {{count, number}} comentarios?',
    text: 'Cada persona recibe respuesta como si acabara de escribir tu palabra clave. Los mensajes cuentan para tu plan y no se pueden retirar.',
    quota_zero:
      'No te quedan respuestas este mes, así que pasarán a tu lista de espera.',
    quota_one:
      'Te queda {{count, number}} respuesta este mes. El resto pasará a tu lista de espera.',
    quota_other:
      'Te quedan {{count, number}} respuestas este mes. El resto pasará a tu lista de espera.',
    send: 'Enviar',
  },
  queued_zero: 'Nada que enviar. En Actividad verás por qué.',
  queued_one: '{{count, number}} respuesta en camino',
  queued_other: '{{count, number}} respuestas en camino',
};
