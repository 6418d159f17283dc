import type {Texts} from './en';

/** Model-translated. */
export const ptBR: Texts = {
  someone: 'Alguém',
  anyComment: 'Qualquer comentário',
  questions: (operator, email) =>
    `Dúvidas? Escreva para ${operator}: ${email}.`,
  signIn: code => ({
    title: `${code} é o seu código do Replywren`,
    body: `Seu código de acesso é ${code}. Ele vale uma única vez, por dez minutos.\n\nSe você não pediu, pode ignorar este e-mail.`,
  }),
  replied: (handle, others) => ({
    title:
      others === 0
        ? `Respondemos a ${handle}`
        : `Respondemos a ${handle} e mais ${others}`,
    body: `${handle} recebeu sua mensagem. Veja os detalhes em Atividade, no Replywren.`,
  }),
  limitReached: resetDate => ({
    title: 'Limite mensal atingido',
    body: `Você usou todas as suas respostas até ${resetDate}. Quem comentar fica 7 dias na sua lista de espera. Mude de plano em Ajustes, Plano para responder.`,
  }),
  reconnect: account => ({
    title: `Reconecte sua conta ${account}`,
    body: `O Replywren perdeu o acesso a ${account}, e as respostas pararam. Abra Contas e toque em Reconectar.`,
  }),
  messages_off: account => ({
    title: `As respostas de ${account} pararam`,
    body: `O acesso às mensagens está desativado em ${account}. Ative nas configurações de mensagens da conta e depois responda à sua lista de espera.`,
  }),
  other_app: account => ({
    title: `As respostas de ${account} pararam`,
    body: `Outro app está cuidando das mensagens de ${account}. Desconecte esse app ou defina o Replywren como padrão e depois responda à sua lista de espera.`,
  }),
  textOnly: account => ({
    title: `O Instagram recusou um botão de ${account}`,
    body: `As respostas de ${account} agora saem como texto, com o link por extenso. Você pode reativar os botões em Contas.`,
  }),
  csvHeaders: {
    createdAt: 'Data (UTC)',
    platform: 'Plataforma',
    automation: 'Automação',
    commenter: 'Pessoa',
    comment: 'Comentário',
    word: 'Palavra',
    status: 'Status',
    reason: 'Motivo',
    message: 'Mensagem enviada',
    sentAt: 'Enviada em (UTC)',
    publicReply: 'Resposta pública',
    postId: 'Id do post',
  },
};
