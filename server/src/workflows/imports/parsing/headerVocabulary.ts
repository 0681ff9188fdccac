// A header names an owner ("whose") and a subject ("which field"), in English, Portuguese or Spanish.
// Every pattern here matches lower-case text without accents.

export const wordsByOwner = {
  student: /students?|pupil|learner|child|alun[oa]s?|alumn[oa]s?|estudantes?|estudiantes?/,
  teacher: /teachers?|instructor|profess?or(?:a|es)?|docentes?|maestr[oa]/,
  father: /fathers?|dad|pai|padre|papa/,
  mother: /mothers?|mom|mum|mae|madre|mama/,
  guardian:
    /guardians?|parents?|payer|responsavel|responsable|resp|tutora?|apoderad[oa]|acudiente|representante|encargad[oa]|encarregad[oa]|padres/,
};
export type Owner = keyof typeof wordsByOwner;

/** Words that do not change what a header names: "Nome do aluno" is "nome". */
export const FILLER_WORD =
  /^(?:of|the|s|d[aeo]s?|del|la|el|a|o|or|ou|n|no|nr|nro|num|number|numero|legal|financeiro|financiero|primary|main|principal)$/;

/** With a guardian word, these name the second guardian. */
export const SECOND_GUARDIAN_WORD = /^(?:2|second|secondary|pedagogico|academico|suplente)$/;

/** Matched against a header's remaining words, joined. */
export const patternBySubject = {
  fullName:
    /^(?:name|fullname|(?:nome|nombre)(?:completo)?|nombres?y?apellidos?|apellidos?y?nombres?|nomee?sobrenome)$/,
  firstName: /^(?:(?:first|given|fore|f)names?|first|primeironome|prenome|nombres|primernombre|nombrepila)$/,
  secondName: /^(?:segundono(?:mbr|m)e|nombre2|otrosnombres)$/,
  lastName:
    /^(?:(?:last|sur|l|firstsur)names?|last|sobrenomes?|ultimonome|(?:primer|1er)?apellidos?|(?:a|ap|ape|apellido)?paterno|ape?pat)$/,
  secondLastName:
    /^(?:second(?:last|sur)name|(?:segundo|2do|2o?)(?:apellido|sobrenome)|(?:apellido|sobrenome|surname|lastname)2|(?:a|ap|ape|apellido)?materno|ape?mat)$/,
  familyName: /^familynames?$/,
  docId:
    /^(?:doc(?:umento?)?(?:id|(?:de)?identidade?)?|iddocument|nationalid|taxid|idcard|passport|cpf(?:cnpj|rg)?|rg|dni(?:nie)?|nie|nif|curp|(?:ru[nt]){1,2}|ci|cc|dui|dpi|(?:cedula|carnet)(?:identidad|ciudadania)?|identidade|identificacion|pas?saporte)$/,
  birthDate:
    /^(?:birth(?:date|day)?|date(?:of)?birth|dob|born|(?:data|dt|fecha|fec|f)?(?:de)?(?:nascimento|nasc|nacimiento|nac))$/,
  phone:
    /^(?:contact|home)?(?:phone|telephone|mobile|cell?|tel|fon[eo]|telefon[eo]|telemovel|celular|movil|whatsapp){1,2}(?:contac?to)?$/,
  email: /^(?:(?:contact)?e?mail(?:address|id)?|correo(?:electronico)?|correioeletronico)(?:contac?to)?$/,
  address: /^(?:(?:home|street)?address|endereco|direccion|domicilio)$/,
  className: /^(?:class(?:name)?|group|course|(?:nome|nombre)?(?:turma|curso|clase|classe|grupo))$/,
  balance:
    /^(?:(?:open|opening|outstanding)?balance(?:due)?|amount(?:due|owed)|debt|(?:saldo|valor)(?:emaberto|devedor|devido|pendiente|pendente|inicial)|saldo|emaberto|divida|deuda|debito)$/,
  dueDate: /^(?:(?:balance)?due(?:date|on)?|(?:data|fecha)?(?:de)?(?:vencimi?ento|venc)(?:saldo)?)$/,
  status:
    /^(?:(?:enroll?ment)?status|(?:situacao|situacion|estado|e?status)(?:matricula|atual|actual)?|(?:is)?active|ac?tiv[oa])$/,
  kind: /^(?:role|kind|(?:person|user)?type|tipo(?:pessoa|persona|cadastro|usuario)?|perfil|papel|funcao|rol|cargo|categoria|category)$/,
};
export type Subject = keyof typeof patternBySubject;
