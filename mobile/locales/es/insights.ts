import type {insights as english} from '../en/insights';

export const insights: typeof english = {
  title: 'Estadísticas',
  overall: 'Todas las automatizaciones',
  range: 'Periodo',
  percent: '{{share, number(style: percent)}}',
  empty: {
    title: 'Sin respuestas en este periodo',
    text: 'Cuando comenten tus palabras, verás qué publicaciones y palabras funcionan mejor.',
  },
  sent: 'Respuestas enviadas',
  chart: {
    summary:
      'Gráfico de respuestas por día. Hubo respuestas en {{activeDays}} de {{days}} días.',
    best_one: 'Mejor día: {{day}}, con {{count, number}} respuesta.',
    best_other: 'Mejor día: {{day}}, con {{count, number}} respuestas.',
  },
  follows: {
    title: 'Te siguieron al pedírselo',
    text_one:
      'Recibieron el mensaje tras la petición: {{followed, number}} de {{count, number}} persona.',
    text_other:
      'Recibieron el mensaje tras la petición: {{followed, number}} de {{count, number}} personas.',
  },
  clicks: {
    title: 'Enlaces abiertos',
    opened_one: '{{opened, number}} de {{count, number}} enlace.',
    opened_other: '{{opened, number}} de {{count, number}} enlaces.',
    total_zero: 'Aún no hay clics.',
    total_one: '{{count, number}} clic en total.',
    total_other: '{{count, number}} clics en total.',
    off: 'Para ver cuántas personas abren tu enlace, activa «Contar clics» en Más opciones de una automatización.',
  },
  topPosts: 'Mejores publicaciones',
  topWords: 'Palabras más usadas',
  failures: 'No enviadas, por motivo',
};
