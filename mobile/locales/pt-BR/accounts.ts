import type {accounts as english} from '../en/accounts';

export const accounts: typeof english = {
  empty: {
    title: 'Conecte uma conta para começar',
    text: 'Use uma conta comercial ou de criador do Instagram, ou uma Página do Facebook que você administra.',
  },
  connect: {
    instagram: 'Conectar Instagram',
    facebook: 'Conectar Página do Facebook',
  },
  promise:
    'O Replywren só escreve para quem comenta primeiro. Nunca publica posts nem segue ninguém.',
  status: {
    connected: 'Conectada',
    needs_reconnect: 'Precisa reconectar',
    disconnected: 'Desconectada',
  },
  connecting: 'Conectando sua conta…',
  justConnected_one: 'Conta conectada.',
  justConnected_other: '{{count, number}} contas conectadas.',
  notConnected: 'Não foi possível conectar',
  loginErrors: {
    access_denied:
      'O login foi cancelado e nada mudou. Tente de novo quando quiser.',
    expired: 'Esse login expirou ou já foi usado. Comece de novo.',
    missing_permissions:
      'O Replywren precisa ler comentários e enviar mensagens. Tente de novo e deixe todas as permissões ativadas.',
    no_pages:
      'O Facebook não compartilhou nenhuma Página. Tente de novo e escolha uma que você administra.',
    platform_failed:
      'O Instagram ou o Facebook não concluiu o login. Tente de novo em instantes.',
  },
  picker: {
    title: 'Escolha as Páginas',
    connect: 'Conectar',
  },
  nextStep: {
    text: 'Falta um passo: escolha uma palavra e escreva sua mensagem.',
    action: 'Criar automação',
  },
  reconnect: {
    text: 'O Replywren perdeu o acesso e não está enviando respostas. Faça login de novo para retomá-las.',
    action: 'Reconectar',
    label: 'Reconectar {{name}}',
  },
  resume: {
    text_one:
      '{{count, number}} automação foi pausada quando esta conta foi desconectada.',
    text_other:
      '{{count, number}} automações foram pausadas quando esta conta foi desconectada.',
    action_one: 'Retomar',
    action_other: 'Retomar todas',
  },
  textOnly: {
    label: 'Enviar links como texto',
    hint: 'O Instagram recusou um botão desta conta. Desative para tentar os botões de novo.',
  },
  backlog: {
    title: '{{waiting, number}} na fila, cerca de {{duration}}',
    text: 'A Meta limita a velocidade de envio de {{name}}. As respostas saem sozinhas, por ordem de chegada.',
  },
  disconnect: {
    action: 'Desconectar',
    label: 'Desconectar {{name}}',
    title: 'Desconectar {{name}}?',
    text: 'As automações dela serão pausadas e as respostas pendentes não serão enviadas. Sua atividade continua salva.',
  },
};
