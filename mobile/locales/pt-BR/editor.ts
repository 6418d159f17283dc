import type {editor as english} from '../en/editor';

export const editor: typeof english = {
  title: {new: 'Nova automação', edit: 'Editar automação'},
  copyName: '{{name}} (cópia)',
  counter: '{{used, number}} / {{limit, number}}',
  linkPlaceholder: 'https://',
  duplicate: 'Duplicar',
  account: {
    label: 'Conta',
    none: 'Uma automação precisa de uma conta do Instagram ou de uma Página do Facebook.',
    connect: 'Conectar uma conta',
    needs_reconnect: 'Nenhuma resposta sai até você reconectar esta conta.',
    disconnected:
      'A conta dela está desconectada. Conecte de novo ou escolha outra.',
  },
  posts: {
    label: 'Publicações',
    all: 'Todas',
    selected: 'Escolher publicações',
    next: 'Minha próxima publicação',
    nextHint:
      'Acompanha só a sua próxima publicação, desde o primeiro comentário.',
    accountFirst: 'Escolha uma conta para ver as publicações.',
    chosen_zero: 'Nenhuma escolhida',
    chosen_one: '{{count, number}} escolhida',
    chosen_other: '{{count, number}} escolhidas',
  },
  picker: {
    clear: 'Limpar',
    emptyTitle: 'Ainda não há publicações',
    emptyText:
      'Publique algo e atualize, ou escolha “Todas” para incluir as próximas.',
    uncaptioned: 'Publicação de {{day}}',
    unavailable: 'Publicação indisponível',
  },
  triggerWords: {
    label: 'Palavras-chave',
    placeholder: 'Ex.: preço, quanto',
    hint: 'Valem em qualquer parte do comentário.',
    optional: 'Opcional: qualquer comentário é respondido.',
  },
  excludedWords: {
    label: 'Palavras excluídas',
    placeholder: 'Ex.: reembolso, golpe',
    hint: 'Um comentário com uma delas não é respondido.',
  },
  words: {
    another: 'Adicione outra',
    add: 'Adicionar “{{word}}”',
    remove: 'Remover “{{word}}”',
  },
  message: {
    label: 'Mensagem',
    placeholder: 'O que você quer dizer?',
    hint: 'Enviada por mensagem direta.',
    counting: {
      instagram:
        'O Instagram também conta o link, e um emoji ou letra acentuada como vários caracteres.',
      facebook: 'O Facebook também conta o link.',
    },
  },
  placeholders: {
    label: 'Inserir',
    insert: 'Inserir {{placeholder}}',
    name: 'Nome',
    price: 'Preço',
    link: 'Link',
  },
  starters: {
    label: 'Ideias',
    use: 'Ideia: {{starter}}',
    price: {
      label: 'Preço',
      words: 'preço, valor, quanto',
      message:
        'Oi, {name}! Estes são os nossos preços. Responda aqui se quiser fazer o pedido.',
      button: 'Ver preços',
    },
    link: {
      label: 'Link',
      words: 'link',
      message: 'Oi, {name}! Aqui está o link que você pediu.',
      button: 'Abrir o link',
    },
    freebie: {
      label: 'Brinde',
      words: 'quero, guia',
      message: 'Valeu pelo comentário, {name}! Aqui está o seu brinde.',
      button: 'Pegar meu brinde',
    },
  },
  button: {
    toggle: 'Adicionar um botão',
    hint: 'Abre o seu catálogo ou um chat.',
    label: 'Texto do botão',
    placeholder: 'Ex.: Ver o catálogo',
    link: 'Link do botão',
  },
  follow: {
    toggle: 'Pedir para seguir antes',
    hint: 'A mensagem sai quando a pessoa segue você.',
    caution: 'As regras de spam da Meta desaconselham exigir que sigam você.',
    prompt: 'Pedido para seguir',
    blank: 'Se ficar vazio, o texto padrão é enviado.',
    button: 'Texto do botão de seguir',
  },
  publicReply: {
    toggle: 'Responder em público',
    hint: 'Também responde abaixo do comentário.',
    label: 'Resposta pública',
    suggestion: 'Enviamos uma mensagem para você!',
  },
  notify: {toggle: 'Avisar-me', hint: 'Quando uma resposta sair.'},
  preview: {
    title: 'O que a pessoa vai ver',
    underPost: 'Na sua publicação',
    inMessages: 'Na caixa de entrada dela',
    commenter: {instagram: 'alex.compra', facebook: 'Alex Souza'},
    anyComment: 'Amei!',
    typedAnswer: 'Pronto!',
    empty: 'Sua mensagem aparece aqui.',
    textOnly: 'Esta conta só envia texto, então o link vai por extenso.',
    tooLongForButton:
      'Acima de {{limit}} caracteres a mensagem não pode ter botão, então o link vai por extenso.',
  },
  more: {
    title: 'Mais opções',
    hint: 'Preço por publicação, palavras excluídas, nome',
  },
  details: {
    toggle: 'Preço e link por publicação',
    hint: 'Preenchem {price} e {link}. O link da publicação também substitui o do botão.',
    showMore: 'Ver mais publicações',
    lacking: {price: 'Falta o preço', link: 'Falta o link'},
    needed: {price: 'preço', link: 'link', both: 'preço ou link'},
    missing: {
      all: 'Há publicações sem {{detail}}',
      selected_one: 'Há {{count, number}} publicação escolhida sem {{detail}}',
      selected_other:
        'Há {{count, number}} publicações escolhidas sem {{detail}}',
      consequence: 'Quem comentar ali vai para a sua lista de espera.',
      next: 'Volte para adicionar o {{detail}} depois de publicar. Até lá, quem comentar vai para a sua lista de espera.',
      fix: 'Preencher agora',
    },
    empty: {
      all: 'Esta conta ainda não tem publicações.',
      selected: 'Primeiro escolha as publicações.',
      next: 'Sua próxima publicação aparece aqui depois de publicada.',
    },
  },
  anyComment: {
    toggle: 'Responder a qualquer comentário',
    hint: 'Sem palavra-chave. Respostas a outros comentários não contam.',
  },
  clicks: {
    toggle: 'Contar cliques',
    hint: 'Seu link passa pelo Replywren, e Estatísticas mostra quantos o abrem.',
  },
  variants: {
    title: 'Variar a resposta pública',
    hint: 'Até cinco versões se revezam.',
    label: 'Versão {{number}}',
    add: 'Adicionar uma versão',
    remove: 'Remover a versão {{number}}',
  },
  name: {label: 'Nome (opcional)', hint: 'Só você vê.'},
  trial: {
    label: 'Testar um comentário',
    placeholder: 'Ex.: Qual é o preço?',
    hint: 'Veja o que aconteceria. Nada é enviado.',
    notReady: 'Primeiro escolha uma conta e confira suas palavras.',
    match: 'Recebe a sua mensagem: contém “{{word}}”.',
    matchAny: 'Recebe a sua mensagem, como qualquer comentário.',
    lostTo: 'Combina, mas quem responderia é a sua automação “{{name}}”.',
    sharedWith:
      'Combina, mas em algumas publicações quem responderia é a sua automação “{{name}}”.',
    excluded: '“{{word}}” é uma palavra excluída',
    nearMiss: '“{{word}}” quase combina',
    noMatch: 'Não contém nenhuma das suas palavras',
    unanswered: 'Esta automação não responderia.',
  },
  save: {
    label: 'Salvar',
    created: 'Automação criada',
    changed: 'Alterações salvas',
    failed: 'Ainda não foi salvo',
  },
  discard: {
    title: 'Descartar as alterações?',
    text: 'Elas não foram salvas.',
    keep: 'Continuar editando',
    confirm: 'Descartar',
  },
  remove: {
    label: 'Excluir automação',
    title: 'Excluir esta automação?',
    text: 'As respostas pendentes não serão enviadas. As anteriores continuam em Atividade.',
    confirm: 'Excluir',
    done: 'Automação excluída',
  },
  problems: {
    required: 'Escreva algo aqui.',
    invalid: 'Isto não é válido.',
    too_long: 'Está longo demais.',
    too_many: 'Passou do limite. Remova algumas.',
    invalid_email: 'Isto não é um e-mail.',
    invalid_link: 'Use um link seguro, como https://loja.example.',
    no_token:
      'Cada palavra precisa de uma letra, número ou emoji, e não pode ser um link nem uma @menção.',
    instagram_only:
      'Só no Instagram: o Facebook não informa quem segue uma Página.',
    too_long_for_platform:
      'Longo demais para enviar. Links também contam e, no Instagram, acentos e emojis.',
    too_long_with_details:
      'Com este preço e link, um dos seus textos fica longo demais.',
  },
  problemsOf: {
    accountId: {required: 'Escolha uma conta.'},
    postIds: {required: 'Escolha pelo menos uma publicação.'},
    triggerWords: {
      required: 'Adicione pelo menos uma palavra.',
      too_long: 'Cada palavra pode ter até {{wordLimit}} caracteres.',
    },
    message: {required: 'Escreva a mensagem a enviar.'},
    buttonLabel: {required: 'Escreva o texto do botão.'},
    buttonUrl: {required: 'Adicione o link que o botão abre.'},
    excludedWords: {too_long: '$t(problemsOf.triggerWords.too_long)'},
  },
};
