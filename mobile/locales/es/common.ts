import {OUTCOME_WORDING} from '@replywren/contract';
import type {common as english} from '../en/common';

export const common: typeof english = {
  ...OUTCOME_WORDING.es,
  cancel: 'Cancelar',
  close: 'Cerrar',
  dismiss: 'Volver a la pantalla',
  done: 'Listo',
  loading: 'Cargando',
  refresh: 'Actualizar',
  retry: 'Reintentar',
  someone: 'Alguien',
  anyComment: 'Cualquier comentario',
  number: '{{value, number}}',
  platforms: {instagram: 'Instagram', facebook: 'Página de Facebook'},
  cannotOpen: 'No se pudo abrir {{address}}',
  tabs: {
    automations: 'Automatizar',
    activity: 'Actividad',
    accounts: 'Cuentas',
    settings: 'Ajustes',
  },
  legal: {
    privacy: 'Política de privacidad',
    terms: 'Términos de uso',
  },
  offline: {
    title: 'Sin conexión',
    text: 'Por ahora no puedes editar.',
    emptyTitle: 'No hay nada guardado',
    emptyText: 'Se cargará en cuanto vuelvas a tener conexión.',
  },
  time: {
    now: 'Ahora',
    ago: 'hace {{duration}}',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    dayPattern: 'd MMM',
  },
  errors: {
    invalid_input: 'Algo de lo que escribiste no es válido.',
    wrong_code: 'El código es incorrecto o ya venció.',
    receipt_refused: 'No pudimos confirmar la compra. Tu plan sigue igual.',
    billing_unavailable: 'Las compras aún no están disponibles.',
    too_many_accounts:
      'Llegaste al límite de cuentas conectadas. Desconecta una primero.',
    too_many_automations:
      'Llegaste al límite de automatizaciones. Elimina una primero.',
    unauthorized: 'Tu sesión se cerró. Vuelve a iniciarla.',
    forbidden: 'Eso no está permitido.',
    not_found: 'Esto ya no existe.',
    account_taken:
      'Esta cuenta está conectada a otro usuario de Replywren. Desconéctala allí, o quita Replywren en su configuración de Instagram o Facebook, y vuelve a intentarlo.',
    reconnect: 'Primero vuelve a conectar tu cuenta.',
    too_large: 'Es demasiado para enviarlo de una vez.',
    rate_limited: 'Demasiados intentos. Espera unos minutos.',
    internal: 'Algo falló de nuestro lado.',
    platform_failed: 'Instagram o Facebook no aceptó la solicitud.',
    unavailable: 'Replywren no está disponible en este momento.',
    unreachable: 'No se puede conectar con Replywren. Revisa tu conexión.',
    timeout: 'Esto está tardando más de lo normal.',
  },
};
