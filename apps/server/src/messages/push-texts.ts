import type { Language } from '@field-agent/domain';

type Notice = { title: string; body: string };
type AboutTasks = (count: number, serviceCode: string) => Notice;
type PushTexts = Record<'request' | 'assigned' | 'edited' | 'cancelled', AboutTasks> &
  Record<'unavailable' | 'chat' | 'test', () => Notice>;
type Words = [title: string, body: string];

/** `#` stands for the service code of one task, or the number of several. */
function aboutTasks(one: Words, several: Words): AboutTasks {
  return (count, serviceCode) => {
    const [title, body] = count === 1 ? one : several;
    return { title, body: body.replace('#', () => (count === 1 ? serviceCode : String(count))) };
  };
}

/** A push passes through a vendor and shows on a locked screen, so it names nothing but a service code. */
export const PUSH_TEXTS: Record<Language, PushTexts> = {
  en: {
    request: aboutTasks(
      ['New task', 'Tap to accept or decline #.'],
      ['New tasks', 'Tap to accept or decline # requests.'],
    ),
    assigned: aboutTasks(
      ['New task', '# is scheduled for you.'],
      ['New tasks', '# scheduled tasks wait for your answer.'],
    ),
    edited: aboutTasks(
      ['Task changed', 'Tap to see what changed in #.'],
      ['Tasks changed', '# of your tasks have changed.'],
    ),
    cancelled: aboutTasks(
      ['Task cancelled', '# is no longer yours to do.'],
      ['Tasks cancelled', '# tasks are no longer yours to do.'],
    ),
    unavailable: () => ({
      title: 'You are now unavailable',
      body: 'You missed several requests. Turn on availability to get more.',
    }),
    chat: () => ({ title: 'Message from dispatch', body: 'Tap to read it.' }),
    test: () => ({ title: 'Test from dispatch', body: 'Notifications work on this phone.' }),
  },
  es: {
    request: aboutTasks(
      ['Nueva tarea', 'Toca para aceptar o rechazar #.'],
      ['Nuevas tareas', 'Toca para aceptar o rechazar # solicitudes.'],
    ),
    assigned: aboutTasks(
      ['Nueva tarea', '# está programada para ti.'],
      ['Nuevas tareas', '# tareas programadas esperan tu respuesta.'],
    ),
    edited: aboutTasks(
      ['Tarea modificada', 'Toca para ver qué cambió en #.'],
      ['Tareas modificadas', '# de tus tareas han cambiado.'],
    ),
    cancelled: aboutTasks(['Tarea cancelada', '# ya no es tuya.'], ['Tareas canceladas', '# tareas ya no son tuyas.']),
    unavailable: () => ({
      title: 'Ya no estás disponible',
      body: 'No respondiste a varias solicitudes. Activa tu disponibilidad para recibir más.',
    }),
    chat: () => ({ title: 'Mensaje de la central', body: 'Toca para leerlo.' }),
    test: () => ({ title: 'Prueba de la central', body: 'Las notificaciones funcionan en este teléfono.' }),
  },
  fr: {
    request: aboutTasks(
      ['Nouvelle mission', 'Touchez pour accepter ou refuser #.'],
      ['Nouvelles missions', 'Touchez pour accepter ou refuser # demandes.'],
    ),
    assigned: aboutTasks(
      ['Nouvelle mission', '# est planifiée pour vous.'],
      ['Nouvelles missions', '# missions planifiées attendent votre réponse.'],
    ),
    edited: aboutTasks(
      ['Mission modifiée', 'Touchez pour voir ce qui a changé dans #.'],
      ['Missions modifiées', '# de vos missions ont changé.'],
    ),
    cancelled: aboutTasks(
      ['Mission annulée', '# ne vous est plus confiée.'],
      ['Missions annulées', '# missions ne vous sont plus confiées.'],
    ),
    unavailable: () => ({
      title: 'Vous n’êtes plus disponible',
      body: 'Vous avez manqué plusieurs demandes. Activez votre disponibilité pour en recevoir.',
    }),
    chat: () => ({ title: 'Message de la régulation', body: 'Touchez pour le lire.' }),
    test: () => ({ title: 'Test de la régulation', body: 'Les notifications fonctionnent sur ce téléphone.' }),
  },
  pt: {
    request: aboutTasks(
      ['Nova tarefa', 'Toque para aceitar ou recusar #.'],
      ['Novas tarefas', 'Toque para aceitar ou recusar # solicitações.'],
    ),
    assigned: aboutTasks(
      ['Nova tarefa', '# está agendada para você.'],
      ['Novas tarefas', '# tarefas agendadas esperam sua resposta.'],
    ),
    edited: aboutTasks(
      ['Tarefa alterada', 'Toque para ver o que mudou em #.'],
      ['Tarefas alteradas', '# das suas tarefas mudaram.'],
    ),
    cancelled: aboutTasks(
      ['Tarefa cancelada', '# não é mais sua.'],
      ['Tarefas canceladas', '# tarefas não são mais suas.'],
    ),
    unavailable: () => ({
      title: 'Você ficou indisponível',
      body: 'Você perdeu várias solicitações. Ative a disponibilidade para receber mais.',
    }),
    chat: () => ({ title: 'Mensagem da central', body: 'Toque para ler.' }),
    test: () => ({ title: 'Teste da central', body: 'As notificações funcionam neste celular.' }),
  },
  hi: {
    request: aboutTasks(
      ['नया काम', '# को स्वीकार या अस्वीकार करने के लिए टैप करें।'],
      ['नए काम', '# अनुरोध स्वीकार या अस्वीकार करने के लिए टैप करें।'],
    ),
    assigned: aboutTasks(['नया काम', '# आपके लिए तय हुआ है।'], ['नए काम', '# तय काम आपके जवाब के इंतज़ार में हैं।']),
    edited: aboutTasks(['काम में बदलाव', '# में क्या बदला, देखने के लिए टैप करें।'], ['कामों में बदलाव', 'आपके # कामों में बदलाव हुआ है।']),
    cancelled: aboutTasks(['काम रद्द', '# अब आपको नहीं करना है।'], ['काम रद्द', '# काम अब आपको नहीं करने हैं।']),
    unavailable: () => ({ title: 'अब आप उपलब्ध नहीं हैं', body: 'आपसे कई अनुरोध छूट गए। नए अनुरोध पाने के लिए उपलब्धता चालू करें।' }),
    chat: () => ({ title: 'डिस्पैच का मैसेज', body: 'पढ़ने के लिए टैप करें।' }),
    test: () => ({ title: 'डिस्पैच की ओर से जाँच', body: 'इस फ़ोन पर सूचनाएँ काम कर रही हैं।' }),
  },
  ar: {
    request: aboutTasks(
      ['مهمة جديدة', 'اضغط لقبول المهمة # أو رفضها.'],
      ['مهام جديدة', 'اضغط لقبول الطلبات (#) أو رفضها.'],
    ),
    assigned: aboutTasks(['مهمة جديدة', 'المهمة # مجدولة لك.'], ['مهام جديدة', 'مهام مجدولة تنتظر ردّك: #.']),
    edited: aboutTasks(['تغيّرت مهمة', 'اضغط لترى ما تغيّر في المهمة #.'], ['تغيّرت مهام', 'عدد مهامك التي تغيّرت: #.']),
    cancelled: aboutTasks(['أُلغيت مهمة', 'لم تعد المهمة # لك.'], ['أُلغيت مهام', 'عدد المهام التي لم تعد لك: #.']),
    unavailable: () => ({ title: 'أصبحت غير متاح', body: 'فاتتك عدة طلبات. فعّل حالة التوفّر لتصلك طلبات جديدة.' }),
    chat: () => ({ title: 'رسالة من قسم التوزيع', body: 'اضغط لقراءتها.' }),
    test: () => ({ title: 'اختبار من قسم التوزيع', body: 'الإشعارات تعمل على هذا الهاتف.' }),
  },
};
