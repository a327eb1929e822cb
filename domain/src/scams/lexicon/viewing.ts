export const view = `
  view*, visit*, see !you, seeing, show, shows, showing*, shown, tour, tours, inspect*, meet
  meeting*, meetup*, appointment*, look at it|the, a look, come and look

  veder*, vedi, vede, mostr*, vision*, appuntament*, sopralluog*, incontr*`;

/** The writer will not show the room or the item. */
export const noViewing = `
  can|will|could not ... <view>|come|be|hand ... in person
  non posso|potro|riesco|possiamo ... ... di persona, <view> ... from the? outside
  photos ... speak, no time for|to <view>, love|like to show ... but, wish i could show
  no one ... open|show|let, from|on the photos|video, not open the, you can not go|get in|inside
  can not be there|present, nobody|one ... open|show|let, can not let you in, not show|meet
  no way to|for ... <view>, viewing*|visit* ... impossible
  tenant* ... not want|allow|like ... <view>|strangers|people, photos ... enough
  can|will|could not ... show|meet|viewings|visits|travel|fly
  can not come|return|leave|be back|to|there|over|down|present|just
  you can|will not ... <view>|come, unable|impossible|unavailable to|for ... <view>|come|travel
  not able|possible|available to|for ... <view>|come
  no in? person|physical? viewing*|visit*|meeting*|meetup*|tours|pickup|collection
  no need ... <view>|come, not do viewings|visits|meetups
  <view>|pickup ... not possible|available|allowed|necessary|needed
  can not be viewed|seen|visited|shown, without a|any? viewing|seeing|visit*, sight unseen
  shipping only, only ship

  non la|lo|te|gliela? la? posso|potro|riesco|possiamo|potendo ... veder*|mostrar*|incontr*|venire|tornare|rientrare|visit*|presente|muovermi|spostarmi
  non si|e|sara|la? puo|puoi|possibile|serve|occorre ... <view>, non e? visitabile|visionabile
  impossibil* ... <view>|venire, non faccio|facciamo ... visite|vedere|incontri|mano
  niente|nessuna|no|senza visit*|incontr*|vederl*|ritiro, niente|no consegna|scambio a mano
  a mano non, visit* non ... possibil*, a scatola chiusa, solo spedizione
  nessuno ... aprir*|mostrar*|veder*, non ho modo di ... <view>, non posso aprir*|esserci
  inquilin* ... non vuole|vogliono ... visite|gente, bastano le foto, non si puo entrare
  non si visita|vede|mostra, non la|lo faccio vedere, dalle foto
  non torno|scendo|vengo apposta|per|solo, la mostrerei|farei ... ma, <view> ... da fuori
  dall esterno, foto parlano, non mi muovo|sposto, non ho tempo per ... <view>`;

/** The viewing comes after the payment. */
export const viewingLater = `
  see|view|visit ... when|once|after you arrive|land|move|get, see|view|visit ... later|afterwards
  then ... ... <view>|address, <money>|<payVerb> ... and i|we|you ... ... <view>|address
  <view> ... next week|month but, viewing*|visit* ... later|afterwards

  vedi|vede|vedra*|visiti ... quando|al arriv*|tuo|suo, vedi|vede|vedra*|visita|vedere dopo|poi
  poi ... ... <view>|indirizzo, visit* ... dopo|poi, <money> e ti|le|poi ... <view>|indirizzo
  <money> ... e|poi ... ti|le apro`;

export const beforeViewing = `
  before ... <view>|address, prior to ... <view>
  to book|schedule|arrange|confirm|secure|reserve|fix|get|set|organi* ... <view>|slot|address
  to be|get added|on ... <view>, first to <view>, before ... open|let|come|coming|entering
  to join|attend ... <view>|open, to view|visit, to see the|it, viewing|visit list|slot*
  if you want ... <view>

  prima di|della|del|dell|ancora|che ... <view>|indirizzo
  per ... veder*|visit*|appuntamento|sopralluogo|indirizzo, se vuoi|vuole veder*|visitar*
  prima di|che ... aprir*|entrare|venire, primo|prima a <view>`;

/** The viewing or the address has a price. */
export const viewingFee = `
  viewing|visit|visiting|inspection|tour|appointment|showing fee*|deposit|charge
  <amount> gets|buys you ... <view>, viewing*|visit|visits|tour slot*? is|are|cost* <amount>
  <advance> ... before a|any|the? viewing*|visit*
  <noViewing> ... until|till|unless you reserve|book|pay
  <paymentRequest> ... and|then you? can? come? to|and? see|view|visit it|the
  <view> ... only with|against|for ... <advance>|payment, <view> ... subject to ... <money>
  <view> requires|needs ... <money>, application|queue|priority|slot fee
  upfront|front|advance to ... <view>
  <view> ... ... who have? already|have? paid|put|sent|transferred, <money>|pay first ... <view>
  no <advance>|payment|money no <view>|address, <amount>|fee|charge per|each viewing|visit
  <amount>|fee|charge for a|the|each viewing|visit|tour|appointment
  not ... <view> ... without ... <money>
  only ... ... who ... paid|pays|sent|transferred|<paymentRequest>
  address|viewing*|visit|visits|location ... <paymentFirst>, show ... only <paymentFirst>

  visita|visite|appuntamento|sopralluogo ha|e? un? costa|costano|costo
  visita|visite e|sono? a pagamento, costo|quota|tassa|contributo di|della|per? la? visita
  solo a|con|per? chi ... versa*|paga*|bonific*|<advance>
  indirizzo|visita|visite|vedere|mostr* ... <paymentFirst>
  senza|niente <money> non|niente ... <view>, non ... <view> ... senza <money>
  se non paghi|versi|paga|versa ... non ... <view>
  <view> ... ... chi ha gia? versato|pagato|lasciato|mandato
  prima ... <money>|paghi|paga e? poi|dopo ... <view>, <view> ... riservat* a chi
  <view> solo|soltanto con|a|dietro|previo|previa ... <advance>|versamento|pagamento|bonifico
  civico ... <paymentFirst>, <paymentRequest> ... poi ... vieni|puoi|venire ... veder*|visitar*
  senza un|una? <advance> non, <advance> ... prima di|della visita|vederl*`;

/** Invites the reader to get in touch, which explains a nearby "to book a viewing". */
export const contactInvitation = `
  message|text|call|write|contact|dm|pm|ring to? me|us? to|before|for|if, let me know
  get in touch

  scriv*|contatt*|chiam*|avvis*|telefon* ... per|prima|se, fammi|fatemi sapere`;

/** Someone shows the room. */
export const viewingOffer = `
  flatmate*|roommate*|housemate*|sister|brother|friend|mother|mum|father|cousin|neighbo*|porter|tenant|son|daughter|agency|she|he ... show|shows|viewings|open
  she|he|they lives|live|is there|home, can show you, i will show you it|the|around
  viewing*|visits ... <day>, welcome|free to <view>|come
  you can come? visit|view|see it|the? room|flat? any*|whenever|on|first|before|<day>
  can|will let you in, happy to show, viewings|visits are? welcome|free|any*|every*, video tour
  a|on|by video call

  coinquilin*|sorella|fratello|amic*|madre|mamma|padre|cugin*|zio|zia|portiere|inquilin*|figli*|agenzia ... ... veder*|mostr*|visite|apre|aprir*
  visit* e|sono? gratis|gratuit*, videochiamata, visite ... <day>, visite su appuntamento
  visitabile, puoi|puo venire|passare|vederla ... <day>|vuoi|vuole, c e ... a|in casa
  te la mostr*, te la fa|faccio|faranno vedere, ti apre`;

/** The writer is unavailable only for a day or so. */
export const rescheduling = `
  <noViewing> it|you|up|the? room|flat? on|this|until|before? <day>, <day> i? <noViewing>
  how|what about <day>, when i am|get back, am sick, till|until next week

  <noViewing> la|il? stanza|casa? fino|prima? a|di? <day>, facciamo|spostiamo|rimandiamo a? <day>
  quando|appena torno|rientro, settimana prossima, febbre`;

export const day = `
  today, tonight, tomorrow, morning, afternoon, evening, weekend*, weekday*, monday, tuesday
  wednesday, thursday, friday, saturday, sunday

  oggi, stasera, domani, mattina, pomeriggio, sera, lunedi, martedi, mercoledi, giovedi, venerdi
  sabato, domenica`;
