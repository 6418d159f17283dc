import type {insights as english} from '../en/insights';

export const insights: typeof english = {
  title: 'Estatísticas',
  overall: 'Todas as automações',
  range: 'Período',
  percent: '{{share, number(style: percent)}}',
  empty: {
    title: 'Nenhuma resposta neste período',
    text: 'Quando comentarem suas palavras, você verá quais publicações e palavras funcionam melhor.',
  },
  sent: 'Respostas enviadas',
  chart: {
    summary:
      'Gráfico de respostas por dia. Houve respostas em {{activeDays}} de {{days}} dias.',
    best_one: 'Melhor dia: {{day}}, com {{count, number}} resposta.',
    best_other: 'Melhor dia: {{day}}, com {{count, number}} respostas.',
  },
  follows: {
    title: 'Seguiram após o pedido',
    text_one:
      'Receberam a mensagem após o pedido: {{followed, number}} de {{count, number}} pessoa.',
    text_other:
      'Receberam a mensagem após o pedido: {{followed, number}} de {{count, number}} pessoas.',
  },
  clicks: {
    title: 'Links abertos',
    opened_one: '{{opened, number}} de {{count, number}} link.',
    opened_other: '{{opened, number}} de {{count, number}} links.',
    total_zero: 'Nenhum clique ainda.',
    total_one: '{{count, number}} clique no total.',
    total_other: '{{count, number}} cliques no total.',
    off: 'Para ver quantas pessoas abrem seu link, ative “Contar cliques” em Mais opções de uma automação.',
  },
  topPosts: 'Melhores publicações',
  topWords: 'Palavras mais usadas',
  failures: 'Não enviadas, por motivo',
};
