import type {editor as english} from '../en/editor';

export const editor: typeof english = {
  title: {new: 'Nueva automatización', edit: 'Editar automatización'},
  copyName: '{{name}} (copia)',
  counter: '{{used, number}} / {{limit, number}}',
  linkPlaceholder: 'https://',
  duplicate: 'Duplicar',
  account: {
    label: 'Cuenta',
    none: 'Una automatización necesita una cuenta de Instagram o una página de Facebook.',
    connect: 'Conectar una cuenta',
    needs_reconnect: 'No saldrán respuestas hasta que reconectes esta cuenta.',
    disconnected:
      'Su cuenta está desconectada. Vuelve a conectarla o elige otra.',
  },
  posts: {
    label: 'Publicaciones',
    all: 'Todas',
    selected: 'Elegir publicaciones',
    next: 'Mi próxima publicación',
    nextHint:
      'Atiende solo tu próxima publicación, desde su primer comentario.',
    accountFirst: 'Elige una cuenta para ver sus publicaciones.',
    chosen_zero: 'Ninguna elegida',
    chosen_one: '{{count, number}} elegida',
    chosen_other: '{{count, number}} elegidas',
  },
  picker: {
    clear: 'Quitar',
    emptyTitle: 'Aún no hay publicaciones',
    emptyText:
      'Publica algo y actualiza, o elige «Todas» para incluir las que vengan.',
    uncaptioned: 'Publicación del {{day}}',
    unavailable: 'Publicación no disponible',
  },
  triggerWords: {
    label: 'Palabras clave',
    placeholder: 'Ej.: precio, cuánto',
    hint: 'Se buscan en todo el comentario.',
    optional: 'Opcional: se responde a cualquier comentario.',
  },
  excludedWords: {
    label: 'Palabras excluidas',
    placeholder: 'Ej.: reembolso, estafa',
    hint: 'Un comentario con alguna de estas no se responde.',
  },
  words: {
    another: 'Añade otra',
    add: 'Añadir «{{word}}»',
    remove: 'Quitar «{{word}}»',
  },
  message: {
    label: 'Mensaje',
    placeholder: '¿Qué quieres decirles?',
    hint: 'Se envía por mensaje directo.',
    counting: {
      instagram:
        'Instagram también cuenta el enlace, y un emoji o una letra con tilde como varios caracteres.',
      facebook: 'Facebook también cuenta el enlace.',
    },
  },
  placeholders: {
    label: 'Añadir',
    insert: 'Añadir {{placeholder}}',
    name: 'Nombre',
    price: 'Precio',
    link: 'Enlace',
  },
  starters: {
    label: 'Ideas',
    use: 'Idea: {{starter}}',
    price: {
      label: 'Precio',
      words: 'precio, cuánto',
      message:
        '¡Hola, {name}! Estos son nuestros precios. Responde aquí si quieres hacer un pedido.',
      button: 'Ver precios',
    },
    link: {
      label: 'Enlace',
      words: 'enlace, link',
      message: '¡Hola, {name}! Aquí tienes el enlace que pediste.',
      button: 'Abrir el enlace',
    },
    freebie: {
      label: 'Regalo',
      words: 'gratis, guía',
      message: '¡Gracias por comentar, {name}! Aquí tienes tu regalo.',
      button: 'Recibir mi regalo',
    },
  },
  button: {
    toggle: 'Añadir un botón',
    hint: 'Abre tu catálogo o un chat.',
    label: 'Texto del botón',
    placeholder: 'Ej.: Ver el catálogo',
    link: 'Enlace del botón',
  },
  follow: {
    toggle: 'Pedir que te sigan',
    hint: 'El mensaje sale cuando te siguen.',
    caution: 'Las normas de spam de Meta desaconsejan exigir que te sigan.',
    prompt: 'Petición de seguimiento',
    blank: 'Si lo dejas vacío, se envía el texto habitual.',
    button: 'Texto del botón de seguir',
  },
  publicReply: {
    toggle: 'Responder en público',
    hint: 'También responde bajo su comentario.',
    label: 'Respuesta pública',
    suggestion: '¡Te enviamos un mensaje!',
  },
  notify: {toggle: 'Avisarme', hint: 'Cuando salga una respuesta.'},
  preview: {
    title: 'Lo que verán',
    underPost: 'Bajo tu publicación',
    inMessages: 'En su bandeja de entrada',
    commenter: {instagram: 'ale.compra', facebook: 'Ale Rivera'},
    anyComment: '¡Me encanta!',
    typedAnswer: '¡Listo!',
    empty: 'Tu mensaje aparece aquí.',
    textOnly: 'Esta cuenta solo envía texto, así que el enlace va escrito.',
    tooLongForButton:
      'Con más de {{limit}} caracteres un mensaje no puede llevar botón, así que el enlace va escrito.',
  },
  more: {
    title: 'Más opciones',
    hint: 'Precio por publicación, palabras excluidas, nombre',
  },
  details: {
    toggle: 'Precio y enlace por publicación',
    hint: 'Rellenan {price} y {link}. El enlace de la publicación también sustituye al del botón.',
    showMore: 'Ver más publicaciones',
    lacking: {price: 'Falta el precio', link: 'Falta el enlace'},
    needed: {price: 'precio', link: 'enlace', both: 'precio o enlace'},
    missing: {
      all: 'Hay publicaciones sin {{detail}}',
      selected_one: 'Hay {{count, number}} publicación elegida sin {{detail}}',
      selected_other:
        'Hay {{count, number}} publicaciones elegidas sin {{detail}}',
      consequence: 'Quienes comenten ahí pasan a tu lista de espera.',
      next: 'Vuelve para añadir el {{detail}} cuando publiques. Hasta entonces, quienes comenten pasan a tu lista de espera.',
      fix: 'Rellenar ahora',
    },
    empty: {
      all: 'Esta cuenta aún no tiene publicaciones.',
      selected: 'Primero elige publicaciones.',
      next: 'Tu próxima publicación aparecerá aquí cuando la publiques.',
    },
  },
  anyComment: {
    toggle: 'Responder a cualquier comentario',
    hint: 'Sin palabra clave. No cuentan las respuestas a otros comentarios.',
  },
  clicks: {
    toggle: 'Contar clics',
    hint: 'Tu enlace pasa por Replywren y Estadísticas muestra cuántos lo abren.',
  },
  variants: {
    title: 'Variar la respuesta pública',
    hint: 'Se turnan hasta cinco versiones.',
    label: 'Versión {{number}}',
    add: 'Añadir una versión',
    remove: 'Quitar la versión {{number}}',
  },
  name: {label: 'Nombre (opcional)', hint: 'Solo lo ves tú.'},
  trial: {
    label: 'Probar un comentario',
    placeholder: 'Ej.: ¿Cuál es el precio?',
    hint: 'Mira qué pasaría. No se envía nada.',
    notReady: 'Primero elige una cuenta y revisa tus palabras.',
    match: 'Recibe tu mensaje: contiene «{{word}}».',
    matchAny: 'Recibe tu mensaje, como cualquier comentario.',
    lostTo: 'Coincide, pero respondería tu automatización «{{name}}».',
    sharedWith:
      'Coincide, pero en algunas publicaciones respondería tu automatización «{{name}}».',
    excluded: '«{{word}}» es una palabra excluida',
    nearMiss: '«{{word}}» casi coincide',
    noMatch: 'No contiene ninguna de tus palabras',
    unanswered: 'Esta automatización no respondería.',
  },
  save: {
    label: 'Guardar',
    created: 'Automatización creada',
    changed: 'Cambios guardados',
    failed: 'Aún no se ha guardado',
  },
  discard: {
    title: '¿Descartar los cambios?',
    text: 'No se han guardado.',
    keep: 'Seguir editando',
    confirm: 'Descartar',
  },
  remove: {
    label: 'Eliminar automatización',
    title: '¿Eliminar esta automatización?',
    text: 'Las respuestas pendientes no se enviarán. Las anteriores seguirán en Actividad.',
    confirm: 'Eliminar',
    done: 'Automatización eliminada',
  },
  problems: {
    required: 'Escribe algo aquí.',
    invalid: 'Esto no es válido.',
    too_long: 'Es demasiado largo.',
    too_many: 'Son demasiadas. Quita algunas.',
    invalid_email: 'Esto no es un correo electrónico.',
    invalid_link: 'Usa un enlace seguro, como https://tienda.example.',
    no_token:
      'Cada palabra necesita una letra, un número o un emoji, y no puede ser un enlace ni una @mención.',
    instagram_only:
      'Solo en Instagram: Facebook no dice quién sigue una página.',
    too_long_for_platform:
      'Demasiado largo para enviarlo. Los enlaces también cuentan y, en Instagram, las tildes y los emojis.',
    too_long_with_details:
      'Con este precio y enlace, uno de tus textos queda demasiado largo.',
  },
  problemsOf: {
    accountId: {required: 'Elige una cuenta.'},
    postIds: {required: 'Elige al menos una publicación.'},
    triggerWords: {
      required: 'Añade al menos una palabra.',
      too_long: 'Cada palabra puede tener hasta {{wordLimit}} caracteres.',
    },
    message: {required: 'Escribe el mensaje que se enviará.'},
    buttonLabel: {required: 'Escribe el texto del botón.'},
    buttonUrl: {required: 'Añade el enlace que abre el botón.'},
    excludedWords: {too_long: '$t(problemsOf.triggerWords.too_long)'},
  },
};
