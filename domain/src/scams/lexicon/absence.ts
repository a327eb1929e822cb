export const absence = `
  abroad, overseas, offshore, out|outside of? the? country|italy|town
  not|never in italy|rome|cassino, am|are currently|far? away, km|miles away, another country|city
  relocated, moved to|away|back, emigrat*, deployed, stationed, mission*, military, army
  diplomat*, oil rig|platform, at sea, vessel, transferred|posted to, in hospital, business trip
  for work, left italy|rome, in|to|off the? <distantLocation>, can not leave <distantLocation>
  foreign account|bank|iban
  working|based|stuck|serving|teaching|volunteering|job in !rome|cassino|traffic|the|a
  live|living|work in ... now|permanently, i am based|stuck|stationed|posted, i live far
  far from italy|rome|cassino, not resident|around|there|local, other side of
  on a ship|rig|cruise|contract|tour, long haul, expat, on assignment|duty|deployment
  my work|job ... keeps|took|takes, had to fly|leave|move, i serve, up north, no longer live|in
  currently in !rome|cassino|class|the|a, i reside, outside country
  company|employer|work moved|sent|transferred me, flat|house|apartment sits|stands empty
  for good

  all estero, fuori dall|dal? italia|paese|citta|regione, per lavoro|motivi, trasferit*, trasferta
  non sono|vivo|abito|sto piu? in|a italia|roma|cassino, in ospedale, ricoverat*, imbarcat*, nave
  petrolifer*, bloccat* in|a, lontan*, altra citta, militare, mi trovo, risiedo
  in|a|ad|negli|nel <distantLocation>, ormai|ora|attualmente vivo|viviamo|abito|lavoro|sto
  in servizio a|in, di stanza a|in, sono fuori, sto fuori, al|del nord, piattaforma petrol*
  in missione, espatriat*, sempre in volo|viaggio, # km, vivo|abito|lavoro|viviamo fuori
  non sono in zona|citta|sede, oltreoceano, in crociera, conto estero|inglese
  sto|sono|vivo a ... e non rientro|torno|scendo, navi
  rientro|torno a|in gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre|primavera|estate|autunno
  in navigazione`;

export const distantLocation = `
  uk, england, scotland, ireland, usa, states, canada, australia, german*, france, spain, portugal
  switzerland, norway, sweden, africa, nigeria, ghana, dubai, london, manchester, paris, berlin*
  madrid, milan*, britain, america, netherlands, holland, belgium, austria, denmark, poland
  romania, greece, cyprus, malta, turkey, ukraine, russia, israel, lebanon, syria, iraq
  afghanistan, qatar, saudi, emirates, uae, egypt, morocco, senegal, benin, kenya, sudan, congo
  ivory coast, india, china, japan, singapore, thailand, philippines, brazil, argentina, mexico
  zealand, new york, toronto, sydney, melbourne, liverpool, leeds, birmingham, glasgow, edinburgh
  dublin*, amsterdam, brussels, geneva, zurich, vienna, munich, frankfurt, barcelona, valencia
  tenerife, lisbon*, oslo, stockholm, prague, athens, istanbul, doha, lagos, tokyo, turin, sicily
  sardinia

  inghilterra, scozia, irlanda, regno, stati, francia, spagna, portogallo, olanda, belgio
  svizzera, londra, parigi, paesi bassi, danimarca, norvegia, svezia, polonia, grecia, cipro
  turchia, ucraina, libano, siria, emirati, arabia, egitto, marocco, costa d avorio, cina
  giappone, brasile, messico, canarie, edimburgo, bruxelles, ginevra, zurigo, monaco, francoforte
  barcellona, stoccolma, praga, atene, torino, bolzano, venezia, genova, palermo, sicilia
  sardegna`;
