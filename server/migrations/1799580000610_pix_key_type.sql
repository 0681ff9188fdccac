-- Up Migration
CREATE TYPE pix_key_type AS ENUM ('cpf', 'cnpj', 'phone', 'email', 'random');

-- NULL beside a key means that the key is valid both as a CPF and as a mobile number.
ALTER TABLE payment_details ADD COLUMN pix_key_type pix_key_type CHECK (pix_key_type IS NULL OR pix_key IS NOT NULL);

UPDATE payment_details SET pix_key_type = CASE
    WHEN pix_key LIKE '%@%' THEN 'email'
    WHEN pix_key LIKE '+%' THEN 'phone'
    WHEN length(pix_key) = 36 THEN 'random'
    WHEN length(pix_key) = 14 THEN 'cnpj'
    WHEN pix_key !~ '^[1-9]{2}9' THEN 'cpf'
  END::pix_key_type
  WHERE pix_key IS NOT NULL;

INSERT INTO tasks (unit_id, title, note, due_at, deduplication_key, permission)
  SELECT units.id, texts.title, texts.note, now(), 'pix_key_type', 'paymentDetails.manage'
  FROM payment_details
  JOIN units ON units.id = payment_details.unit_id
  JOIN (VALUES
    ('en', 'Confirm the school’s Pix key',
      'The key could be a CPF or a mobile number. Choose its type in Settings → Transfer details. Until then, families get no Pix code.'),
    ('pt-BR', 'Confirmar a chave Pix da escola',
      'A chave pode ser um CPF ou um celular. Escolha o tipo em Configurações → Dados para transferência. Até lá, as famílias ficam sem código Pix.'),
    ('es', 'Confirmar la clave Pix de la escuela',
      'La clave puede ser un CPF o un móvil. Elige su tipo en Ajustes → Datos de transferencia. Hasta entonces, las familias no reciben código Pix.')
  ) AS texts (language, title, note) ON texts.language = units.language::text
  WHERE pix_key IS NOT NULL AND pix_key_type IS NULL;
