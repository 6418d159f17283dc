import type {automations as english} from '../en/automations';

export const automations: typeof english = {
  title: 'Automatizaciones',
  new: 'Nueva automatización',
  connectFirst: 'Conectar una cuenta',
  insights: 'Estadísticas',
  empty: {
    title: 'Aún no hay automatizaciones',
    text: 'Elige una palabra, escribe un mensaje y quien comente esa palabra lo recibirá.',
  },
  active: 'Activa',
  paused: 'En pausa',
  toggle: 'Activa: {{name}}',
  disconnected: 'Cuenta desconectada',
  scope: {
    all: 'Todos los posts',
    selected_one: '{{count, number}} post',
    selected_other: '{{count, number}} posts',
    next: 'Mi próximo post',
  },
  replies_zero: 'Sin respuestas este mes',
  replies_one: '{{count, number}} respuesta este mes',
  replies_other: '{{count, number}} respuestas este mes',
  menuFor: 'Más opciones de {{name}}',
  menu: {
    edit: {
      label: 'Editar',
      hint: 'Cambia las palabras o el mensaje',
    },
    comments: {
      label: 'Comentarios recientes',
      hint: 'Pruébala con los últimos 7 días',
    },
    insights: {
      label: 'Estadísticas',
      hint: 'Respuestas, mejores posts y clics',
    },
    duplicate: {
      label: 'Duplicar',
      hint: 'En esta cuenta o en otra',
    },
  },
  quota: {
    low: {
      title: '{{used, number}} de {{limit, number}} respuestas usadas',
      text: 'Al llegar al límite, se detienen hasta el {{date}}.',
    },
    spent: {
      title: 'Límite mensual alcanzado',
      text: 'Las respuestas vuelven el {{date}}, o en cuanto mejores tu plan.',
    },
    action: 'Ver planes',
  },
  stopped: {
    text_one: 'Las respuestas de {{name}} se detuvieron.',
    text_other: 'Las respuestas de {{count, number}} cuentas se detuvieron.',
    action: 'Solucionar',
  },
};
