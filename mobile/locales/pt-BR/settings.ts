import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  notifications: {
    on: 'Notificações ativadas',
    off: 'Notificações desativadas',
    granted: 'Mude nos ajustes do celular',
    denied: 'Ative nos ajustes do celular',
    undecided: 'Ative para saber se algo parar',
    byEmail: 'Os avisos chegam por e-mail',
  },
  support: 'Falar com o suporte',
  signOut: 'Sair',
  stillNotified: {
    title: 'Não foi possível acessar o Replywren',
    text: 'Se você sair agora, este celular continua recebendo as suas notificações até você desativá-las nos ajustes dele. Ao sair com conexão, elas param.',
    stay: 'Continuar na conta',
    leave: 'Sair mesmo assim',
  },
  deletion: {
    action: 'Excluir conta',
    title: 'Excluir sua conta?',
    text: 'As respostas param e suas automações, atividade e conexões são apagadas para sempre.',
    instagram:
      'O Instagram mostra o Replywren até você removê-lo por lá, em Configurações, Permissões do site, Apps e sites.',
    subscription:
      'Isso não cancela sua assinatura. Cancele na loja do seu celular.',
    word: 'EXCLUIR',
    prompt: 'Digite {{word}} para confirmar',
    done: 'Sua conta foi excluída.',
  },
};
