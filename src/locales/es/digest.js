export default {
  title: 'Resumen por correo',
  hint: 'Qué falló, qué está pendiente y qué toca probar',
  next: '{{choice}} · próximo el {{date}}',
  lead: 'Qué falló, qué sigue pendiente y qué toca probar. Se envía a {{email}}.',
  choices: { weekly: 'Semanal', monthly: 'Mensual', off: 'Desactivado' },
  when: { weekly: 'El lunes por la mañana', monthly: 'El día 1 por la mañana' },
  note: 'Si no hay nada que contar, no se envía. Al guardar, toma el idioma y la zona horaria de este teléfono.',
  paused: 'En pausa desde que se restauró el servidor',
  pausedHint: 'Guarda para volver a recibirlo.',
};
