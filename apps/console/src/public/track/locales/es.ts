import type { en } from './en.ts';

export const es: typeof en = {
  delivery: {
    booked: { title: 'Reservado', detail: 'Esta página sigue tu entrega en tiempo real.' },
    collecting: { title: 'En recogida', detail: 'Estamos recogiendo tu pedido.' },
    on_the_way: { title: 'En camino', detail: 'Verás un mapa aquí cuando seas la siguiente parada.' },
    arrived: { title: 'Hemos llegado', detail: 'Estamos en tu dirección.' },
    done: { title: 'Entregado', detail: 'Tu pedido ha llegado.' },
    failed: { title: 'No entregado', detail: 'No pudimos completar esta entrega.' },
    cancelled: { title: 'Cancelada', detail: 'Esta entrega no se realizará.' },
  },
  visit: {
    booked: { title: 'Reservado', detail: 'Esta página sigue tu visita en tiempo real.' },
    collecting: { title: 'En preparación', detail: 'Estamos recogiendo lo necesario para tu visita.' },
    done: { title: 'Hecho', detail: 'El trabajo está terminado.' },
    failed: { title: 'No completada', detail: 'No pudimos completar esta visita.' },
    cancelled: { title: 'Cancelada', detail: 'Esta visita no se realizará.' },
  },
  riding: (firstName) => `${firstName} va en camino.`,
  window: 'Hora prevista',
  doneAt: 'Completado',
  today: (time) => `Hoy, ${time}`,
  progress: 'Progreso',
  map: (firstName) => `Mapa de dónde está ${firstName}`,
  pin: 'Tu PIN',
  pinAdvice: 'Díselo al agente en tu puerta, y a nadie antes.',
  call: 'Llámanos',
  write: 'Escríbenos',
  language: 'Idioma',
  loading: 'Cargando…',
  offline: 'Sin conexión. Esta página sigue intentándolo.',
  expired: {
    title: 'Este enlace ha caducado',
    detail: 'Un enlace de seguimiento funciona hasta un día después de terminar el servicio.',
  },
  unknown: { title: 'Este enlace no funciona', detail: 'Comprueba que abriste el enlace completo de tu mensaje.' },
};
