import type {activity as english} from '../en/activity';

export const activity: typeof english = {
  search: 'Buscar por nombre',
  clearSearch: 'Borrar la búsqueda',
  export: 'Exportar como CSV',
  filter: {
    status: 'Estado',
    allStatuses: 'Todos los estados',
    automation: 'Automatización',
    allAutomations: 'Todas las automatizaciones',
    clear: 'Quitar filtros',
  },
  empty: {
    title: 'Aún no hay respuestas',
    text: 'Cuando alguien comente una de tus palabras, aparecerá aquí. Para probar, comenta desde otra cuenta.',
  },
  noMatch: 'Ninguna respuesta coincide',
  unseen_one: '{{count, number}} respuesta nueva',
  unseen_other: '{{count, number}} respuestas nuevas',
  reply: {
    title: 'Respuesta',
    comment: 'Comentario',
    message: 'Tu mensaje',
    prompt: 'Tu invitación a seguirte',
    account: 'Cuenta',
    word: 'Coincidió con',
    publicReply: 'Respuesta pública',
    publicReplyStatus: {
      none: 'Ninguna',
      sent: 'Publicada',
      failed: 'No se pudo publicar',
    },
    errorCode: 'Código de error de Meta',
    traceId: 'Referencia de Meta',
  },
  advice: {
    queued:
      'Esta respuesta está en cola. Saldrá sola mientras su automatización esté activa.',
    waiting_follow:
      'Le pedimos que te siga. Tu mensaje saldrá cuando lo haga y lo confirme, en un plazo de 7 días.',
    already_replied:
      'Esta persona ya tuvo respuesta por otro comentario en la misma publicación, así que no le escribimos dos veces. No tienes que hacer nada.',
    limit_reached:
      'A tu plan no le quedaban respuestas. Mejóralo y responde a esta persona desde la lista de espera, hasta 7 días después de su comentario.',
    stopped:
      'La automatización se eliminó, o su cuenta se desconectó, mientras esta respuesta esperaba. Aún puedes responder tú al comentario.',
    no_details:
      'Agrega el precio o el enlace de esta publicación en la automatización y responde desde la lista de espera.',
    reconnect:
      'Replywren había perdido el acceso a esta cuenta. Reconéctala y responde desde la lista de espera.',
    blocked:
      'Su configuración no permite tus mensajes. Responde a su comentario y pídele que te escriba primero.',
    busy: 'Lo intentamos varias veces y la plataforma siguió saturada. Puedes reenviarla desde la lista de espera.',
    too_old:
      'Meta permite una sola respuesta privada por comentario, en un plazo de 7 días. Aún puedes escribirle tú.',
    follow_expired:
      'No confirmó que te sigue en 7 días. Si vuelve a comentar, tendrá otra oportunidad.',
    unconfirmed:
      'Meta no dijo si llegó. Revisa tu bandeja de entrada y escríbele si el mensaje no está.',
    button_refused:
      'Esta cuenta ahora envía los enlaces como texto, así que las próximas respuestas deberían llegar. Escríbele tú a esta persona.',
    messages_off:
      'En la configuración de Instagram, abre Mensajes y respuestas a historias, luego Controles de mensajes, y activa “Permitir acceso a los mensajes”.',
    other_app:
      'En la configuración de enrutamiento de conversaciones de Meta, elige Replywren como app predeterminada, o desconecta la otra herramienta.',
    refused:
      'Puede que el comentario se haya eliminado, o que Meta no acepte el mensaje o su enlace. Si se repite, envía a soporte los datos de abajo.',
  },
  fixes: {
    plan: 'Ver planes',
    accounts: 'Ir a Cuentas',
    editor: 'Editar automatización',
    waitingList: 'Abrir lista de espera',
  },
  waiting: {
    title: 'Lista de espera',
    missed_one:
      '{{count, number}} persona se quedó sin respuesta y aún estás a tiempo.',
    missed_other:
      '{{count, number}} personas se quedaron sin respuesta y aún estás a tiempo.',
    answerable_one:
      'Ya puedes responder a {{count, number}} persona que se quedó sin respuesta.',
    answerable_other:
      'Ya puedes responder a {{count, number}} personas que se quedaron sin respuesta.',
    explanation:
      'Estas personas comentaron y no recibieron tu mensaje. Aún estás a tiempo, y nada se envía hasta que tú lo digas.',
    timeLeft: 'vence en {{duration}}',
    blocked:
      'Aún no puedes responder a nadie. Toca a una persona para ver qué falta.',
    release_one: 'Responder a {{count, number}} persona ahora',
    release_other: 'Responder a {{count, number}} personas ahora',
    released_zero: 'No se pudo responder a nadie por ahora.',
    released_one: '{{count, number}} respuesta va en camino.',
    released_other: '{{count, number}} respuestas van en camino.',
    empty: {
      title: 'No hay nadie esperando',
      text: 'Aquí quedan quienes no reciben respuesta por algo que puedes solucionar.',
    },
  },
};
