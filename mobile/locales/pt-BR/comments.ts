import type {comments as english} from '../en/comments';

export const comments: typeof english = {
  title: 'Comentários recentes',
  intro:
    'Como “{{name}}” se sai com os comentários dos últimos 7 dias. Nada é enviado sem você pedir.',
  paused:
    'Esta automação está pausada. As respostas esperam até você ativá-la.',
  partial:
    'Há mais comentários do que dá para ler de uma vez. Estes são os mais recentes.',
  empty: {
    title: 'Nenhum comentário nos últimos 7 dias',
    text: 'Volte quando alguém comentar nas publicações desta automação.',
  },
  verdicts: {
    match: 'Combinam',
    near_miss: 'Quase combinam',
    no_match: 'Não combinam',
    answered: 'Respondidos',
  },
  tickAll: 'Marcar',
  untickAll: 'Desmarcar',
  addWord: 'Incluir a palavra “{{word}}”',
  added: '“{{word}}” agora é palavra-chave',
  atMost: 'Esse é o máximo que dá para responder de uma vez.',
  answer_zero: 'Marque os que quer responder',
  answer_one: 'Responder a {{count, number}} comentário',
  answer_other: 'Responder a {{count, number}} comentários',
  confirm: {
    title_one: 'Responder a {{count, number}} comentário?',
    title_other: 'Responder a {{count, number}} comentários?',
    text: 'Cada pessoa é respondida como se tivesse acabado de escrever sua palavra-chave. As mensagens contam no seu plano e não podem ser desfeitas.',
    quota_zero:
      'Você não tem mais respostas neste mês, então eles vão para a lista de espera.',
    quota_one:
      'Resta {{count, number}} resposta neste mês. Os demais vão para a lista de espera.',
    quota_other:
      'Restam {{count, number}} respostas neste mês. Os demais vão para a lista de espera.',
    send: 'Enviar',
  },
  queued_zero: 'Nada a enviar. Veja o motivo em Atividade.',
  queued_one: '{{count, number}} resposta a caminho',
  queued_other: '{{count, number}} respostas a caminho',
};
