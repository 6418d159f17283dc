import {OUTCOME_WORDING} from '@replywren/contract';
import type {common as english} from '../en/common';

export const common: typeof english = {
  ...OUTCOME_WORDING['pt-BR'],
  cancel: 'Cancelar',
  close: 'Fechar',
  dismiss: 'Voltar para a tela',
  done: 'Pronto',
  loading: 'Carregando',
  refresh: 'Atualizar',
  retry: 'Tentar de novo',
  someone: 'Alguém',
  anyComment: 'Qualquer comentário',
  number: '{{value, number}}',
  platforms: {instagram: 'Instagram', facebook: 'Página do Facebook'},
  cannotOpen: 'Não foi possível abrir {{address}}',
  tabs: {
    automations: 'Automações',
    activity: 'Atividade',
    accounts: 'Contas',
    settings: 'Ajustes',
  },
  legal: {
    privacy: 'Política de privacidade',
    terms: 'Termos de uso',
  },
  offline: {
    title: 'Sem conexão',
    text: 'Não dá para editar agora.',
    emptyTitle: 'Nada salvo para mostrar',
    emptyText: 'Vai carregar assim que a conexão voltar.',
  },
  time: {
    now: 'Agora',
    ago: 'há {{duration}}',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} dia',
    days_other: '{{count}} dias',
    dayPattern: "d 'de' MMM",
  },
  errors: {
    invalid_input: 'Algo que você digitou não é válido.',
    wrong_code: 'O código está errado ou expirou.',
    receipt_refused: 'Não conseguimos confirmar a compra. Seu plano não mudou.',
    billing_unavailable: 'As compras ainda não estão disponíveis.',
    too_many_accounts:
      'Você atingiu o limite de contas conectadas. Desconecte uma primeiro.',
    too_many_automations:
      'Você atingiu o limite de automações. Exclua uma primeiro.',
    unauthorized: 'Sua sessão foi encerrada. Entre de novo.',
    forbidden: 'Isso não é permitido.',
    not_found: 'Isto não existe mais.',
    account_taken:
      'Esta conta está conectada a outro usuário do Replywren. Desconecte-a por lá, ou remova o Replywren nas configurações dela no Instagram ou no Facebook, e tente de novo.',
    reconnect: 'Reconecte sua conta primeiro.',
    too_large: 'É coisa demais para enviar de uma vez.',
    rate_limited: 'Tentativas demais. Aguarde alguns minutos.',
    internal: 'Algo deu errado do nosso lado.',
    platform_failed: 'O Instagram ou o Facebook não aceitou o pedido.',
    unavailable: 'O Replywren está indisponível no momento.',
    unreachable: 'Não foi possível acessar o Replywren. Confira sua conexão.',
    timeout: 'Está demorando mais que o normal.',
  },
};
