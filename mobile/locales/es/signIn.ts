import type {signIn as english} from '../en/signIn';

export const signIn: typeof english = {
  headline: 'De comentarios a ventas',
  explanation:
    'Elige una palabra y escribe un mensaje. Quien la comente en Instagram o Facebook lo recibe en segundos.',
  sample: {
    commentLabel: 'Comentario en tu publicación',
    comment: '¡Me encanta! ¿<word>Precio</word>?',
    replyLabel: 'Tu mensaje directo',
    reply: '¡Hola, Mira! Cuesta $28 y sale mañana.',
  },
  signIn: 'Iniciar sesión',
  email: {
    label: 'Correo electrónico',
    hint: 'Tengas cuenta o no, te enviamos un código.',
    invalid: 'Escribe una dirección como nombre@example.com.',
  },
  code: {
    title: 'Revisa tu correo',
    back: 'Cambiar el correo',
    sentTo:
      'Enviamos un código de {{length}} dígitos a {{email}}. Si no lo ves, busca en spam.',
    label: 'Código',
    incomplete: 'Escribe los {{length}} dígitos.',
    submit: 'Continuar',
    resend: 'Enviar otro código',
    resent: 'Ya va en camino otro código.',
  },
};
