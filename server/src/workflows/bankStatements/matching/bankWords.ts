const portugueseWords = `pix ted doc tef tev transf transferencia transferencias recebido recebida recebimento receb
  rem remet remetente cred credito cp qr qrs qrcode code chave estatico dinamico dep deposito dinheiro cheque
  pagamento pagto pgto pag pago boleto cobranca liquidacao conta contas cc corrente poupanca agencia ag banco bco
  entre outra outro mesma titularidade if online eletronica identificado loterica caixa terminal cartao
  pelo pela por para em no na via mensalidade parcela matricula`;
const englishWords = `transfer xfer trf tfr from to for ref reference payment credit deposit cash check mobile banking
  bank wire ach sepa zelle faster instant incoming received standing order branch atm tuition`;
const spanishWords = `spei bizum abono ingreso recibido recibida traspaso efectivo inmediata ordenante concepto
  cuenta en mensualidad cuota`;

/** What banks write around a sender's name, as `toWords` gives it. */
export const bankWords = new Set(`${portugueseWords} ${englishWords} ${spanishWords}`.split(/\s+/));

/** Bank words that also begin a surname, such as Nascimento or Nogueira. */
export const surnamePrefixes = new Set(['na', 'no']);

/** Banks and schools include or omit these freely. */
export const nameParticles = new Set(['da', 'das', 'de', 'del', 'do', 'dos', 'e', 'y']);

export const companySuffixes = new Set(['ltda', 'eireli', 'epp', 'ltd', 'llc', 'inc', 'gmbh']);
