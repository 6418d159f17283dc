import type {signIn as english} from '../en/signIn';

export const signIn: typeof english = {
  headline: 'Do comentário à venda',
  explanation:
    'Escolha uma palavra e escreva uma mensagem. Quem comentar essa palavra no Instagram ou no Facebook recebe em segundos.',
  sample: {
    commentLabel: 'Comentário no seu post',
    comment: 'Amei! Qual o <word>preço</word>?',
    replyLabel: 'Sua mensagem direta',
    reply: 'Oi, Mira! Custa R$ 89 e envio amanhã.',
  },
  signIn: 'Entrar',
  email: {
    label: 'E-mail',
    hint: 'Com ou sem conta, enviamos um código.',
    invalid: 'Digite um endereço como nome@example.com.',
  },
  code: {
    title: 'Confira seu e-mail',
    back: 'Trocar o e-mail',
    sentTo:
      'Enviamos um código de {{length}} dígitos para {{email}}. Se não aparecer, veja no spam.',
    label: 'Código',
    incomplete: 'Digite os {{length}} dígitos.',
    submit: 'Continuar',
    resend: 'Enviar outro código',
    resent: 'Um novo código está a caminho.',
  },
};
