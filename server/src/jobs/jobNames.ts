/** Every job that can be enqueued. src/jobHandlers.ts fails to compile until each has a handler. */
export type JobName =
  | 'answer_lead'
  | 'apply_delivery_status'
  | 'apply_sender_event'
  | 'build_data_export'
  | 'change_whatsapp_user_id'
  | 'check_payment_attempt'
  | 'dispatch_notification_copies'
  | 'download_message_media'
  | 'issue_certificates'
  | 'issue_contract'
  | 'receive_message'
  | 'send_email_confirmation'
  | 'send_lead_reply'
  | 'send_whatsapp_notification'
  | 'send_password_link'
  | 'send_reminder'
  | 'send_security_notice';
