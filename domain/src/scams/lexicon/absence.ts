export const distantLocation = `
  uk, england, scotland, ireland, wales, united, usa, states, america, canada, australia, germany
  france, spain

  kazakhstan, azerbaijan, oman, bahrain, jordan, libya, libia, algeria, angola, mozambique
  indonesia, hong kong, chile, venezuela, alaska, california, florida, bulgaria, serbia, slovenia
  estonia, lithuania, torino, turin, bolzano, trento, trieste, venezia, venice, genova, palermo
  catania, cagliari, sardegna, sardinia, calabria, puglia, uganda, tanzania, ethiopia, etiopia
  congo, cameroon, camerun, ivory coast, morocco, tunisia, sudan, mali, lebanon, india, thailand*
  malaysia, philippines, filippine, korea, peru, colombia, tenerife, ibiza, canary|canarie
  cardiff, belfast, newcastle, frankfurt, francoforte, rotterdam, malaga, nizza, istanbul, moscow
  mosca, russia, abu dhabi, saudi, kuwait, iraq, afghanistan, yemen, israel, egypt, singapore
  mexico, hungary, czech, croatia, luxembourg, iceland, new zealand, portugal, netherlands, holland
  belgium, switzerland, austria, sweden, norway, denmark, finland, poland, greece, romania
  ukraine, turkey, cyprus, malta, africa, nigeria, ghana, kenya, senegal, benin, dubai, qatar
  syria, china, japan, brazil, london, manchester, liverpool, leeds, birmingham, bristol, glasgow
  edinburgh, aberdeen, dublin, paris, lyon, berlin, munich, hamburg, madrid, barcelona, valencia
  lisbon, porto, amsterdam, brussels, geneva, zurich, vienna, oslo, stockholm, new york, toronto
  texas, milan, sicily, inghilterra, scozia, irlanda, regno unito, stati uniti, germania, francia
  spagna, portogallo, olanda, belgio, svizzera, svezia, norvegia, danimarca, polonia, grecia
  ucraina, turchia, costa d avorio, marocco, libano, cina, giappone, brasile, londra, edimburgo
  dublino, parigi, lione, marsiglia, berlino, monaco, amburgo, barcellona, siviglia, lisbona
  bruxelles, ginevra, zurigo, milano, sicilia, copenaghen, stoccolma, praga, atene, varsavia
  budapest, ungheria, lussemburgo, messico, argentina, emirati`;

export const absence = `
  abroad, overseas, offshore, out|outside of? the? country|italy|town
  not in italy|rome|cassino|town, am|are currently? away, never in italy|rome|cassino
  can not leave <distantLocation>, on a|an ... vessel|boat|rig|cruise, diplomat*, posting
  not resident|based|living|live|currently in, left the country, # km|miles away, other side of
  long way, travel* for work, in quarantine, hospitali*, <emigration>, volunteer*, posted in|to
  working|work|based|living|live outside, emigrated, left italy|rome, moved to|away|back
  on assignment, far away|from, another country|city, back home in, flying|fly over|back|in|down
  army, military, soldier, in|to the? <distantLocation>, relocated, deployed, stationed
  missionary, on a? mission, oil rig|platform, at sea, on a ... ship, business trip, in hospital

  estero, fuori dall|dal? italia|paese|citta|sede, fuori|via per lavoro
  non sono|vivo|abito|sto piu? in|a italia|roma|cassino|citta, in|a|ad|negli|nel <distantLocation>
  trasferit*, missionari*, in missione|trasferta|ospedale, ricoverat*, imbarcat*
  piattaforma petrolifera, su una nave, lontan* da, vivo|abito|lavoro|sono|trovo lontan*|fuori
  altra citta|regione, altro paese, al nord, militare, in italia solo, volontari*, emigrat*
  lasciato l italia, non risiedo, non mi trovo in|a, #00 km, fuori regione, in clinica, quarantena
  in viaggio, oltreoceano, espatriat*`;

/** A student who leaves a room, for whom going abroad is ordinary. */
export const outgoingTenant = `
  erasmus, exchange, internship, semester, takeover, take over, my room|flatmate*|roommate*

  tirocinio, stage, semestre, mi laureo, subentr*, mia stanza|camera, coinquilin*`;

/** Offers to conclude without meeting. */
export const remoteDeal = `
  remotely, at a distance, everything|all ... online|email
  email|send|mail ... contract|lease|agreement
  my agent|assistant|representative|secretary|caretaker, wasted trip, flight

  a distanza, da remoto, tutto online|via|per, invio|mando|spedisco|inviero ... contratto
  mio agente|incaricato|assistente|delegato, a vuoto, volo, aereo
  vengo|scendo|torno|parto ... solo`;

/** The biography with which a fake owner explains an empty flat. */
export const ownerStory = `
  my wife|husband|daughter|son|late, widow*, inherited
  i am a|an ... doctor|engineer|nurse|surgeon|pastor|architect|professor|pilot, i am mr|mrs|dr
  dear, take good? care of, look after, christian, our home|house, retired

  mia moglie|figlia, mio marito|figlio, vedov*, ereditat*
  sono un|una? medico|ingegnere|dottor*|infermier*|architett*, gentile student*, si prenda cura
  pensionat*, in pensione, tenga|teniate bene`;

/** Residence in an unnamed or unlisted location. */
export const emigration = `
  i|we ... live|living|work|working|based|stuck|retired|settled in ... now|permanently
  in ... for work|business|treatment

  ormai|ora|adesso|attualmente vivo|abito|lavoro|risiedo|viviamo|abitiamo, mi trovo ... per
  per motivi di|familiari, risiedo`;
