import type {plan as english} from '../en/plan';

export const plan: typeof english = {
  title: 'Plano',
  tiers: {
    free: 'Grátis',
    pro: 'Pro',
    unlimited: 'Ilimitado',
  },
  used_one: '{{count, number}} resposta enviada',
  used_other: '{{count, number}} respostas enviadas',
  used_capped: '{{count, number}} de {{limit, number}} respostas usadas',
  resets: 'Plano {{tier}} · Reinicia em {{date}}',
  current: 'Seu plano',
  limit: '{{limit, number}} respostas por mês',
  noLimit: 'Sem limite mensal',
  monthly: '{{price}} / mês',
  buy: 'Assinar {{tier}}',
  bought: 'Agora você está no plano {{tier}}.',
  cancelled: 'Compra cancelada. Seu plano não mudou.',
  storeFailed: 'A loja não conseguiu concluir. Seu plano não mudou.',
  noPrices: 'Não foi possível obter os preços da loja.',
  restore: 'Restaurar compras',
  nothingToRestore: 'Não há compras para restaurar.',
  renewal:
    'Todos os planos têm todos os recursos, e só as mensagens enviadas contam. A assinatura é renovada todo mês até você cancelar na loja do seu celular.',
  unavailable: {
    title: 'As compras ainda não estão disponíveis',
    text: 'Precisa de mais respostas? Escreva para o endereço abaixo.',
  },
  contact: 'Escrever para {{operator}}',
};
