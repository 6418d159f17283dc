import type {activity as english} from '../en/activity';

export const activity: typeof english = {
  search: 'Buscar por nome',
  clearSearch: 'Limpar a busca',
  export: 'Exportar como CSV',
  filter: {
    status: 'Status',
    allStatuses: 'Todos os status',
    automation: 'Automação',
    allAutomations: 'Todas as automações',
    clear: 'Limpar filtros',
  },
  empty: {
    title: 'Nenhuma resposta ainda',
    text: 'Quando alguém comentar uma das suas palavras, aparece aqui. Para testar, comente de outra conta.',
  },
  noMatch: 'Nenhuma resposta encontrada',
  unseen_one: '{{count, number}} resposta nova',
  unseen_other: '{{count, number}} respostas novas',
  reply: {
    title: 'Resposta',
    comment: 'Comentário',
    message: 'Sua mensagem',
    prompt: 'Seu pedido para seguir',
    account: 'Conta',
    word: 'Palavra encontrada',
    publicReply: 'Resposta pública',
    publicReplyStatus: {
      none: 'Nenhuma',
      sent: 'Publicada',
      failed: 'Não foi possível publicar',
    },
    errorCode: 'Código de erro da Meta',
    traceId: 'Referência da Meta',
  },
  advice: {
    queued:
      'Esta resposta está na fila. Ela sai sozinha, desde que a automação esteja ativa.',
    waiting_follow:
      'Pedimos que a pessoa siga você. Sua mensagem sai quando ela seguir e confirmar, em até 7 dias.',
    already_replied:
      'Esta pessoa já foi respondida por outro comentário no mesmo post, então não escrevemos duas vezes. Não é preciso fazer nada.',
    limit_reached:
      'Seu plano estava sem respostas. Mude de plano e responda a esta pessoa pela lista de espera, em até 7 dias após o comentário.',
    stopped:
      'A automação foi excluída, ou a conta foi desconectada, enquanto esta resposta esperava. Você ainda pode responder ao comentário.',
    no_details:
      'Preencha o preço ou o link deste post na automação e responda pela lista de espera.',
    reconnect:
      'O Replywren tinha perdido o acesso a esta conta. Reconecte e responda pela lista de espera.',
    blocked:
      'As configurações dela não permitem suas mensagens. Responda ao comentário e peça que ela escreva primeiro.',
    busy: 'Tentamos várias vezes e a plataforma continuou ocupada. Você pode reenviar pela lista de espera.',
    too_old:
      'A Meta permite uma única resposta privada por comentário, em até 7 dias. Você ainda pode escrever para a pessoa.',
    follow_expired:
      'A pessoa não confirmou em 7 dias que segue você. Se comentar de novo, terá outra chance.',
    unconfirmed:
      'A Meta não informou se chegou. Veja sua caixa de entrada e escreva para a pessoa se a mensagem não estiver lá.',
    button_refused:
      'Esta conta agora envia os links como texto, então as próximas respostas devem chegar. Escreva você para esta pessoa.',
    messages_off:
      'Nas configurações do Instagram, abra Mensagens e respostas ao story, depois Controles de mensagem, e ative “Permitir acesso às mensagens”.',
    other_app:
      'Nas configurações de roteamento de conversas da Meta, defina o Replywren como app padrão, ou desconecte a outra ferramenta.',
    refused:
      'O comentário pode ter sido excluído, ou a Meta pode não aceitar a mensagem ou o link. Se continuar, envie ao suporte os dados abaixo.',
  },
  fixes: {
    plan: 'Ver planos',
    accounts: 'Ir para Contas',
    editor: 'Editar automação',
    waitingList: 'Abrir lista de espera',
  },
  waiting: {
    title: 'Lista de espera',
    missed_one: '{{count, number}} pessoa ficou sem resposta e ainda dá tempo.',
    missed_other:
      '{{count, number}} pessoas ficaram sem resposta e ainda dá tempo.',
    answerable_one:
      'Você já pode responder a {{count, number}} pessoa que ficou sem resposta.',
    answerable_other:
      'Você já pode responder a {{count, number}} pessoas que ficaram sem resposta.',
    explanation:
      'Estas pessoas comentaram e não receberam sua mensagem. Ainda dá tempo, e nada é enviado até você mandar.',
    timeLeft: 'expira em {{duration}}',
    blocked:
      'Ainda não dá para responder a ninguém. Toque em uma pessoa para ver o que falta.',
    release_one: 'Responder a {{count, number}} pessoa agora',
    release_other: 'Responder a {{count, number}} pessoas agora',
    released_zero: 'Não foi possível responder a ninguém agora.',
    released_one: '{{count, number}} resposta está a caminho.',
    released_other: '{{count, number}} respostas estão a caminho.',
    empty: {
      title: 'Ninguém está esperando',
      text: 'Quem ficar sem resposta por algo que você pode resolver aparece aqui.',
    },
  },
};
