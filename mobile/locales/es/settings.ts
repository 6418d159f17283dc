import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  notifications: {
    on: 'Notificaciones activadas',
    off: 'Notificaciones desactivadas',
    granted: 'Cámbialo en los ajustes del teléfono',
    denied: 'Actívalas en los ajustes del teléfono',
    undecided: 'Actívalas para saber si algo se detiene',
    byEmail: 'Los avisos te llegan por correo',
  },
  support: 'Contactar con soporte',
  signOut: 'Cerrar sesión',
  stillNotified: {
    title: 'No se pudo conectar con Replywren',
    text: 'Si cierras sesión ahora, este teléfono seguirá recibiendo tus notificaciones hasta que las desactives en sus ajustes. Al cerrar sesión con conexión, se detienen.',
    stay: 'Mantener la sesión',
    leave: 'Cerrar de todos modos',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    text: 'Las respuestas se detienen y tus automatizaciones, actividad y conexiones se borran para siempre.',
    instagram:
      'Instagram mostrará Replywren hasta que lo quites allí, en Configuración, Permisos de sitios web, Apps y sitios web.',
    subscription:
      'Esto no cancela tu suscripción. Cancélala en la tienda de tu teléfono.',
    word: 'ELIMINAR',
    prompt: 'Escribe {{word}} para confirmar',
    done: 'Tu cuenta se eliminó.',
  },
};
