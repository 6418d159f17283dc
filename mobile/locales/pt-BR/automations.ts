import type {automations as english} from '../en/automations';

export const automations: typeof english = {
  title: 'Automações',
  new: 'Nova automação',
  connectFirst: 'Conectar uma conta',
  insights: 'Estatísticas',
  empty: {
    title: 'Nenhuma automação ainda',
    text: 'Escolha uma palavra, escreva uma mensagem e quem comentar essa palavra recebe.',
  },
  active: 'Ativa',
  paused: 'Pausada',
  toggle: 'Ativa: {{name}}',
  disconnected: 'Conta desconectada',
  scope: {
    all: 'Todos os posts',
    selected_one: '{{count, number}} post',
    selected_other: '{{count, number}} posts',
    next: 'Meu próximo post',
  },
  replies_zero: 'Sem respostas este mês',
  replies_one: '{{count, number}} resposta este mês',
  replies_other: '{{count, number}} respostas este mês',
  menuFor: 'Mais opções de {{name}}',
  menu: {
    edit: {
      label: 'Editar',
      hint: 'Mude as palavras ou a mensagem',
    },
    comments: {
      label: 'Comentários recentes',
      hint: 'Teste nos últimos 7 dias',
    },
    insights: {
      label: 'Estatísticas',
      hint: 'Respostas, melhores posts e cliques',
    },
    duplicate: {
      label: 'Duplicar',
      hint: 'Nesta conta ou em outra',
    },
  },
  quota: {
    low: {
      title: '{{used, number}} de {{limit, number}} respostas usadas',
      text: 'No limite, as respostas param até {{date}}.',
    },
    spent: {
      title: 'Limite mensal atingido',
      text: 'As respostas voltam em {{date}}, ou assim que você mudar de plano.',
    },
    action: 'Ver planos',
  },
  stopped: {
    text_one: 'As respostas de {{name}} pararam.',
    text_other: 'As respostas de {{count, number}} contas pararam.',
    action: 'Resolver',
  },
};
