import type {plan as english} from '../en/plan';

export const plan: typeof english = {
  title: 'Plan',
  tiers: {
    free: 'Gratis',
    pro: 'Pro',
    unlimited: 'Ilimitado',
  },
  used_one: '{{count, number}} respuesta enviada',
  used_other: '{{count, number}} respuestas enviadas',
  used_capped: '{{count, number}} de {{limit, number}} respuestas usadas',
  resets: 'Plan {{tier}} · Se reinicia el {{date}}',
  current: 'Tu plan',
  limit: '{{limit, number}} respuestas al mes',
  noLimit: 'Sin límite mensual',
  monthly: '{{price}} / mes',
  buy: 'Comprar {{tier}}',
  bought: 'Ya tienes el plan {{tier}}.',
  cancelled: 'Compra cancelada. Tu plan sigue igual.',
  storeFailed: 'La tienda no pudo completar la operación. Tu plan sigue igual.',
  noPrices: 'No se pudieron obtener los precios de la tienda.',
  restore: 'Restaurar compras',
  nothingToRestore: 'No hay compras que restaurar.',
  renewal:
    'Todos los planes incluyen todas las funciones y solo cuentan los mensajes enviados. La suscripción se renueva cada mes hasta que la canceles en la tienda de tu teléfono.',
  unavailable: {
    title: 'Las compras aún no están disponibles',
    text: '¿Necesitas más respuestas? Escríbenos a la dirección de abajo.',
  },
  contact: 'Escribir a {{operator}}',
};
