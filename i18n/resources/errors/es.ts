import type { errors as english } from './en';

export const errors: typeof english = {
  account_disabled: 'Esta cuenta está desactivada. Pide a tu escuela que la active.',
  account_exists: 'Esta persona ya tiene una cuenta. Búscala en Cuentas.',
  adjustment_exceeds_installment: 'Puedes descontar hasta {{amount}}, el total de la cuota.',
  adjustment_not_undoable: 'Esta rebaja ya no se puede deshacer.',
  admin_required: 'Solo un administrador puede hacerlo. Pide ayuda a uno.',
  already_enrolled: 'Este alumno ya está matriculado en {{className}}.',
  amount_changed: 'El importe cambió de {{expectedAmount}} a {{amount}}. Revísalo antes de continuar.',
  blank_scores_unresolved: 'Aún hay notas en blanco. Elige cero o exento para cada una.',
  capacity_below_enrolments: 'Las plazas no pueden ser menos que los {{studentCount}} alumnos matriculados.',
  catalogue_item_inactive: '{{title}} ya no se puede pedir. Quítalo del pedido.',
  audience_empty: 'Todavía no hay alumnos a quienes enviarlo.',
  class_closed: 'Este grupo está cerrado. Reábrelo para hacer cambios.',
  period_locked:
    'Esta fecha está en un periodo cerrado. Usa una fecha posterior o pide a un administrador que lo reabra en Cierre de mes.',
  statement_exists: 'Este mes ya tiene una liquidación. Desliza hacia abajo para actualizar.',
  statement_not_latest:
    'Una liquidación posterior depende de esta. Deshaz aquella primero o añade un extra a la siguiente.',
  pay_rate_missing: 'Primero define la tarifa por hora de este profesor.',
  expense_has_statement:
    'Este gasto viene de una liquidación. Para cambiarlo, deshaz la aprobación en Pago a profesores.',
  till_already_closed: 'Esta caja ya está cerrada. Un administrador puede reabrirla.',
  receipt_fully_corrected: 'Este recibo ya fue anulado, reembolsado o revertido.',
  receipt_partly_refunded:
    'Parte de este recibo se devolvió, así que no se puede anular. Reembolsa el resto.',
  refund_exceeds_receipt: 'Solo queda {{amount}} de este recibo por reembolsar.',
  homework_removed: 'Los deberes de esta clase se eliminaron, así que no se puede adjuntar el archivo.',
  homework_file_limit: 'Los deberes pueden tener hasta 10 archivos. Quita uno primero.',
  homework_checked: 'Estos deberes ya se corrigieron y no se pueden cambiar.',
  teacher_replaced:
    'Otro profesor se hizo cargo y ya no puedes cambiar esta clase. Comunica estos datos a la secretaría.',
  class_full: 'Este grupo está completo. Las {{capacity}} plazas están ocupadas.',
  class_full_one: 'Este grupo está completo. Su única plaza está ocupada.',
  class_not_full: '{{className}} tiene ahora una plaza libre. Matricula al alumno.',
  course_archived: 'Este curso ya no se ofrece. Elige otro.',
  class_ended: 'Este grupo ya terminó.',
  already_waiting: 'Este alumno ya espera por {{className}} o tiene una plaza reservada.',
  seat_hold_changed: 'Esta oferta ya se respondió o ha terminado.',
  capacity_below_holds: 'Las plazas no pueden ser menos que las {{occupiedSeatCount}} ocupadas o reservadas.',
  room_in_use: 'Esta aula tiene clases pendientes. Muévelas o fusiónala con otra.',
  room_name_taken: 'Ya existe un aula llamada {{name}}.',
  class_in_use: 'Este grupo tiene alumnos, asistencia o notas. Ciérralo en su lugar.',
  company_in_use:
    'Una empresa con facturas o recibos se conserva. Si solo tiene alumnos, cambia antes su pagador.',
  class_not_closed: 'Este grupo ya está abierto.',
  credit_currency_mismatch: 'Estas sedes usan monedas distintas. Elige sedes con la misma moneda.',
  currency_locked: 'La moneda no puede cambiar, porque ya hay importes registrados en {{currency}}.',
  document_is_final: 'Un documento generado no se puede eliminar.',
  document_link_invalid: 'Este enlace caducó. Abre el documento de nuevo.',
  email_taken: 'Este correo ya tiene una cuenta. Usa otro.',
  pause_overlaps: 'Estas fechas coinciden con otra pausa. Cambia esa pausa.',
  enrolment_not_active: 'Esta matrícula ya terminó.',
  no_scheduled_change:
    'No hay ningún cambio programado que deshacer. Ya entró en vigor, o alguien lo deshizo.',
  transfer_in_effect: 'Este traslado ya entró en vigor. Traslada al alumno de vuelta.',
  enrolment_required: 'Este alumno está en varios grupos. Elige el del contrato.',
  export_too_large:
    'Este informe tiene demasiadas filas para un archivo. Elige una sede, un grupo o un periodo más corto.',
  faq_full: 'Caben hasta {{limit}} preguntas. Elimina o une algunas primero.',
  fields: {
    after_class_end: 'Es después del último día del grupo.',
    before_previous_transfer: 'Es antes de que el alumno pasara a este grupo.',
    before_class_start: 'Es antes del primer día del grupo.',
    before_start: 'No puede ser antes del primer día.',
    discount_too_big: 'El descuento debe dejar algo por pagar.',
    exceeds_amount_due: 'Es más de lo que se debe.',
    past_date: 'Esta fecha no puede estar en el pasado.',
    future_date: 'La fecha no puede ser futura.',
    invalid_address: 'Escribe una dirección como app.escuela.com.',
    school_not_found: 'Ninguna escuela respondió en esta dirección. Revisa la dirección y tu conexión.',
    https_required: 'Escribe un enlace que empiece por https://.',
    invalid: 'Revisa este valor.',
    invalid_date: 'Escribe una fecha válida, con año de cuatro cifras.',
    invalid_email: 'Escribe un correo como nombre@ejemplo.com.',
    invalid_number: 'Escribe un número.',
    invalid_phone: 'Escribe un teléfono con su prefijo.',
    invalid_phone_number_id: 'El ID solo tiene números.',
    invalid_pix_key: 'No es una clave válida del tipo elegido.',
    invalid_template_name: 'Usa solo minúsculas, números y guiones bajos.',
    invalid_time: 'Escribe una hora como 18:30.',
    negative: 'El valor no puede ser negativo.',
    same_course: 'Elige un curso distinto.',
    no_lessons: 'Ninguna clase cae entre estas fechas. Cambia los días o las fechas.',
    no_order_selected: 'Elige al menos un pedido.',
    no_weekday: 'Elige al menos un día.',
    not_enrolled: 'Este alumno no está en el grupo.',
    not_positive: 'Escribe un valor mayor que cero.',
    overlapping_slots: 'Dos horarios se solapan el mismo día.',
    password_too_short: 'Usa al menos 8 caracteres.',
    period_too_long: 'Está demasiado lejos del primer día.',
    required: 'Completa este campo.',
    too_many_tags: 'WhatsApp rechaza un mensaje que es casi solo campos. Añade más palabras.',
    tag_at_edge: 'WhatsApp no permite un campo al principio ni al final. Añade una palabra.',
    too_big: 'El valor es demasiado alto.',
    too_long: 'El texto es demasiado largo.',
    too_precise: 'Usa menos decimales.',
    too_small: 'El valor es demasiado bajo.',
    unknown_tag: 'Usa solo los campos ofrecidos, con sus llaves dobles.',
    wrong_code: 'Este código no es correcto. Revísalo e inténtalo de nuevo.',
    password_unchanged: 'Elige una contraseña distinta de la actual.',
    code_used: 'Este código ya se usó. Espera el siguiente.',
    wrong_password: 'Esta no es tu contraseña actual.',
    zero_installment: 'El total es muy bajo para tantas cuotas.',
  },
  attachment_type_unsupported:
    'Este tipo de archivo no se puede adjuntar aquí. Prueba con una foto (JPEG o PNG) o un PDF.',
  file_damaged:
    'Este archivo está dañado o tiene contraseña. Ábrelo, guarda una copia nueva y prueba con ella.',
  file_too_complex:
    'Este archivo es demasiado complejo para abrirlo aquí. Guarda una copia más pequeña o sencilla y prueba con ella.',
  file_empty: 'Este archivo está vacío. Elige otro.',
  file_inflates_too_large:
    'Este archivo supera los 50 MB al abrirlo. Quita imágenes grandes u hojas sin usar e inténtalo de nuevo.',
  file_not_utf8:
    'No podemos leer las letras de este archivo. Guárdalo en UTF-8: en Excel, elige «CSV UTF-8» o XLSX; en Word, elige DOCX.',
  forbidden: 'Tu cuenta no tiene permiso para esto.',
  idempotency_key_reused: 'Esto ya se envió con otros datos. Vuelve a abrir la pantalla para comprobarlo.',
  statement_type_unsupported:
    'No podemos leer este archivo como extracto. Descárgalo de tu banco en OFX, CAMT.053, CSV o XLSX.',
  statement_damaged:
    'Este archivo está incompleto o dañado, o no es de una cuenta bancaria. Descarga el extracto de nuevo.',
  statement_charset_mismatch:
    'Este archivo dice que su texto está en {{charset}}, pero no es así. Descárgalo de nuevo, o en otro formato.',
  statement_currency_mismatch:
    'Este extracto está en {{fileCurrency}} y la escuela trabaja en {{unitCurrency}}. Elige un extracto de la cuenta de la escuela.',
  statement_direction_unknown:
    'La fila {{rowNumber}} no indica si el dinero entró o salió. Cambia su tipo a Crédito o Débito, o sube el archivo OFX del banco. No se guardó nada.',
  statement_row_invalid:
    'No podemos leer la fecha o el importe de la fila {{rowNumber}}: “{{value}}”. No se guardó nada.',
  statement_layout_fixed:
    'Ya se registró un movimiento de este extracto, así que sus columnas no pueden cambiar.',
  bank_line_changed: 'Alguien ya resolvió este movimiento. Desliza hacia abajo para actualizar.',
  split_total_mismatch: 'Las partes deben sumar {{amount}}, con un importe para cada pagador.',
  split_payer_repeated: 'Elige un pagador distinto para cada parte.',
  import_committed: 'Este archivo ya se importó.',
  import_incomplete: 'Primero elige la columna del nombre y responde las preguntas en Columnas.',
  import_no_rows:
    'Este archivo no tiene datos. Necesita una fila con los nombres de las columnas y al menos otra debajo.',
  import_quote_unclosed:
    'La fila {{rowNumber}} tiene comillas sin cerrar. Corrígela o guarda el archivo como XLSX.',
  import_too_many_rows:
    'Este archivo es demasiado grande: el límite es de 20.000 filas. Quita las hojas y columnas que no necesites, o divídelo e importa cada parte.',
  import_type_unsupported:
    'No podemos leer este tipo de archivo. Guárdalo como XLSX o «CSV UTF-8», sin contraseña.',
  installment_paid: 'Esta cuota ya está pagada.',
  month_not_ended: 'Este mes aún no ha terminado. Emítelo cuando termine.',
  royalty_month_issued: 'La liquidación de ese mes ya se emitió. Elige un mes posterior.',
  royalty_terms_missing: 'Esta unidad no tiene condiciones de regalías para ese mes.',
  statement_out_of_order: 'Un mes anterior aún no tiene liquidación. Emítela primero.',
  insufficient_credit: 'Crédito insuficiente. A {{unitName}} le faltan {{shortfallAmount}}.',
  internal_error: 'Algo falló de nuestro lado. Reintenta en un momento.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  invalid_input: 'Algunos datos no son válidos. Revísalos y reintenta.',
  invitation_for_other_login:
    'Esta invitación es para otro correo. Inicia sesión con ese correo para aceptarla.',
  login_managed_elsewhere:
    'Esta persona también usa su acceso en un rol que no administras. Puede restablecer su contraseña con «¿La olvidaste?».',
  invitation_accepted:
    'Esta invitación ya se aceptó. Puede restablecer su contraseña desde el inicio de sesión.',
  invoice_cancelled: 'Esta factura está anulada.',
  invoice_has_payments: 'Esta factura tiene un pago y no se puede cancelar aquí.',
  invoice_paid: 'Esta factura ya está pagada.',
  last_admin: 'Es la última cuenta que administra la escuela. Invita a otra y espera a que tenga contraseña.',
  lesson_overlap: 'Este grupo ya tiene una clase a las {{start}} ese día.',
  logo_unsupported:
    'No se puede usar esta imagen. Elige un PNG o JPEG de hasta 1 MB y 2000 píxeles por lado.',
  link_expired: 'Este enlace caducó o ya se usó.',
  material_status_conflict:
    'El estado de este ejemplar de {{title}} ha cambiado. Actualiza e inténtalo de nuevo.',
  delivery_exceeds_order:
    'Es más de «{{title}}» de lo que el pedido aún espera ({{count}}). Vuelve a abrirlo y revísalo.',
  title_not_digital: 'Esto solo funciona con libros digitales.',
  not_enough_copies: 'Ya no hay ejemplares para todo el grupo. Revisa las cifras e inténtalo de nuevo.',
  title_exists: '«{{title}}» ya existe en este formato. Elige otro nombre.',
  material_unavailable:
    'Este ejemplar de {{title}} ya lo tiene {{holderName}}. Devuélvelo o libéralo antes, o elige otro ejemplar.',
  missing_fields: 'El contrato necesita datos que aún faltan.',
  network: 'No podemos conectar con el servidor de la escuela. Revisa la conexión y reintenta.',
  not_found: 'Este registro se eliminó o ya no tienes acceso a él.',
  payment_in_progress: 'Todavía se está confirmando un pago de esta cuota.',
  notice_answered: 'La escuela ya respondió a esta transferencia.',
  proof_unsupported: 'Envía el comprobante como foto o captura de pantalla (JPEG o PNG).',
  reminder_held:
    'El pagador informó una transferencia. Confírmala o recházala antes de enviar un recordatorio.',
  nothing_overdue: 'Este alumno ya no tiene nada atrasado.',
  nothing_to_order: 'Las existencias y los pedidos abiertos ya cubren este grupo.',
  online_payment_unavailable: 'La escuela no acepta pagos en línea. Paga por transferencia o en recepción.',
  order_status_conflict: 'Este pedido ya cambió de etapa. Actualiza para ver su estado.',
  payload_too_large: 'Es demasiado grande. Un archivo puede ocupar hasta 10 MB.',
  payment_exceeds_amount_due: 'Ahora solo falta pagar {{amountDue}}. Revisa los pagos ya registrados.',
  payment_not_reversible: 'Este pago ya fue revertido.',
  person_anonymized: 'Esta persona fue anonimizada y no se puede cambiar ni restaurar.',
  guardian_already_linked: '{{name}} ya figura como tutor de este alumno.',
  guardian_has_records:
    '{{name}} tiene facturas o recibos, así que su ficha no se puede eliminar. Cuando no quede saldo, podrás anonimizarla.',
  guardian_has_balance:
    '{{name}} aún tiene una deuda, saldo a favor o un pago pendiente. Liquídalo o pasa las facturas a otro pagador y vuelve a intentarlo.',
  possible_duplicate: 'Ya existe una ficha con estos datos.',
  merge_kinds_differ: 'No se pueden unir un alumno y un profesor.',
  merge_statements_overlap:
    'Ambos profesores tienen una liquidación del mismo mes. Deshaz una o archiva el duplicado.',
  merge_students_differ:
    'Estos leads pasaron a ser dos alumnos distintos. Si son la misma persona, une primero a los alumnos.',
  learner_limit_reached: 'Un lead puede tener hasta 10 interesados.',
  guest_already_booked: 'Esta persona ya está en la lista de esa clase.',
  guest_already_marked:
    'El profesor ya marcó la asistencia de este invitado. Reserva una nueva clase de prueba.',
  lesson_not_bookable: 'Esa clase se canceló o ya pasó. Elige otra.',
  lead_already_converted: 'Este lead ya está vinculado a otro alumno.',
  photo_unsupported: 'No se puede usar esta foto. Elige un JPEG o PNG de hasta 1 MB.',
  teacher_left: '{{name}} ya no está en la escuela. Elige otro profesor.',
  discount_name_taken: 'Ya hay un descuento llamado {{name}}.',
  too_many_discounts: 'Hay demasiados descuentos. Elimina uno primero.',
  move_exists: '{{name}} ya tiene un traslado a {{unit}}. Ábrelo desde su ficha.',
  move_decided: 'Este traslado ya se respondió o se retiró.',
  person_archived: 'La ficha de {{name}} está archivada. Restáurala primero en Personas.',
  person_not_archived: 'Solo se puede anonimizar a una persona archivada.',
  mention_changed:
    'Alguien acaba de editar un texto que seleccionaste. Revisa la lista y vuelve a intentarlo.',
  email_change_needs_staff: 'Pide a tu escuela que cambie tu correo.',
  two_factor_code_required: 'Escribe el código de tu app de autenticación.',
  two_factor_setup_required: 'Configura la verificación en 2 pasos para continuar.',
  new_password_required: 'Elige otra contraseña para aceptar esta invitación.',
  email_not_verified:
    'Primero demuestra que este correo es tuyo: cancela, restablece la contraseña por correo e inicia sesión de nuevo.',
  two_factor_not_removable:
    'Este autenticador no se puede quitar aquí. Usa un código de recuperación o pide a tu escuela que lo restablezca.',
  two_factor_setup_ended:
    'Esta configuración ya terminó. Genera nuevos códigos de recuperación en los ajustes.',
  two_factor_not_enabled: 'Primero configura la verificación en 2 pasos en tu cuenta.',
  two_factor_required: 'Tu escuela exige la verificación en 2 pasos, así que no se puede desactivar.',
  rate_limited: 'Demasiados intentos. Espera unos minutos y reintenta.',
  service_unavailable: 'El servicio no está disponible ahora. Reintenta en un momento.',
  contract_accepted: 'Este contrato ya fue aceptado.',
  contract_superseded: 'Este contrato fue reemplazado. Abre el más reciente en Documentos.',
  contract_void: 'Este contrato está anulado.',
  contract_payer_changed:
    'El pagador cambió después de crear este contrato. La escuela debe generar uno nuevo.',
  contract_payer_is_minor:
    'El pagador es menor de 18 años y no puede aceptar. La escuela debe asignar un adulto como pagador y generar un contrato nuevo.',
  contract_payer_unreachable: 'El pagador no tiene cuenta, correo ni WhatsApp. Comparte un enlace privado.',
  contract_reminded_today: 'El pagador ya recibió un recordatorio hoy.',
  minor_cannot_accept: 'El contrato debe aceptarlo el adulto que paga.',
  only_payer_accepts: 'Solo el pagador indicado en este contrato puede aceptarlo.',
  message_not_failed: 'Este mensaje ya se reenvió.',
  reply_unavailable: 'Ahora no puedes escribir a esta persona por este canal.',
  reply_window_closed:
    'WhatsApp solo acepta archivos hasta 24 horas después de su último mensaje. Envía antes un texto corto.',
  signed_copy_type_unsupported: 'La copia firmada debe ser un PDF o una foto JPEG o PNG.',
  template_archived: 'Esta plantilla está archivada. Restáurala o elige otra.',
  template_is_legacy_word:
    'Es un archivo .doc antiguo o tiene contraseña. En Word, guárdalo como DOCX sin contraseña.',
  template_is_pdf: 'Un PDF no se puede rellenar. Sube el archivo de Word (DOCX) del que salió.',
  template_single_braces:
    '{{tag}} tiene llaves simples. Los campos llevan dos llaves a cada lado; cópialos de la lista de campos.',
  template_tag_unclosed:
    'Un campo no está abierto o cerrado en «{{tag}}». Cada campo lleva dos llaves a cada lado, y la tabla de cuotas necesita inicio y fin.',
  template_tag_unsupported:
    'El campo «{{tag}}» es de un tipo que las plantillas no admiten. Cámbialo por uno de la lista de campos.',
  template_too_complex:
    'Esta plantilla es demasiado compleja para rellenarla. Cierra las etiquetas HTML abiertas, acorta la sección de cuotas y súbela de nuevo.',
  template_too_long:
    'Este archivo tiene demasiado texto o demasiados campos para una plantilla. Acórtalo e inténtalo de nuevo.',
  template_type_unsupported: 'La plantilla debe ser un archivo de Word (DOCX) o HTML.',
  timeout: 'El servidor no respondió a tiempo. Revisa la conexión y reintenta.',
  unit_busy: 'Tu escuela está preparando varios archivos ahora. Inténtalo de nuevo en unos segundos.',
  unauthenticated: 'Tu sesión terminó. Inicia sesión de nuevo.',
  unconfirmed: 'No podemos confirmarlo con el servidor de la escuela. Reintenta: nada se guarda dos veces.',
  whatsapp_number_taken: 'Otra sede ya usa este ID de número de WhatsApp.',
};
