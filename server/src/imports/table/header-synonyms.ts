/** The headers of each field, folded by `toHeaderKey`. An earlier header outranks a later one. */
export const HEADER_SYNONYMS = {
  name: 'cardname productname englishname name subject article card kartenname karte produkt nom nomdelacarte carte nome nomecarta nomedellacarta carta nombre nombredelacarta product pokemon item title',
  setName:
    'setname set sets expansion expname expansionname consolename erweiterung extension nomdelextension espansione coleccion serie edition edizione edicion series',
  setCode:
    'setcode setid exp expansioncode setkurzel kurzel codeextension codedelextension codeduset codeset codiceset codiceespansione codigodeset codigodelset codigodeexpansion codigoset code codice codigo',
  number:
    'cardnumber collectornumber number cardno cn no nr num n kartennummer kartennr nummer numero numerodecarte numerocarta numerodecarta',
  language:
    'language cardlanguage idlanguage lang sprache langue lingua idioma locale tcgregion',
  finish:
    'finish variance cardvariant variant printing variante version finition finitura versione acabado foil foilreverse holo variety',
  quantity:
    'quantity qty totalquantity count groupcount copies amount anzahl menge stuck stuckzahl quantite qte quantita qta cantidad unidades',
  condition:
    'condition cardcondition cond zustand etat condizione condizioni stato estado condicion',
  grader: 'grader gradeissuer gradingcompany gradedby',
  grade:
    'grade includestring grading bewertung gradation voto grado gradazione graduacion calificacion',
  price:
    'purchaseprice pricepaid averagecostpaid pricebought mycost costbasis articlevalue buyprice paid cost unitcost kaufpreis einkaufspreis bezahlt prixdachat prixpaye prezzodacquisto prezzodiacquisto prezzopagato costo preciodecompra preciopagado coste',
  currency: 'currencycode currency wahrung devise monnaie valuta moneda divisa',
  date: 'acquiredat purchasedate datepurchased dateacquired datebought dateofpurchase acquireddate acquired purchased kaufdatum gekauftam datedachat datadacquisto datadiacquisto fechadecompra date datum data fecha',
  note: 'note notes mynotes note1 comment comments notiz notizen kommentar bemerkung commentaire remarque nota notas comentario',
  cardId: 'cardid refid tcgdexid id',
  cardmarketId: 'idproduct cardmarketid',
  tcgplayerId: 'tcgplayerproductid',
  isReverse: 'isreverseholo reverseholo reverse',
  isFirstEdition:
    'isfirsted firsted firstedition 1stedition 1edition edition1 erstauflage auflage edition edizione edicion',
  isPlayset: 'isplayset playset',
  rarity: 'rarity seltenheit rarete rarita rareza',
  illustrator: 'illustrator artist illustrateur illustratore ilustrador',
  game: 'game productline category spiel jeu gioco juego',
  listType: 'watchlist wishlist listtype itemstatus',
};

export type ImportField = keyof typeof HEADER_SYNONYMS;

export const IMPORT_FIELDS = Object.keys(HEADER_SYNONYMS) as ImportField[];

/** A cost in a collector's own sheet, but a market or asking price in most apps' exports. */
export const PLAIN_PRICE_HEADERS =
  'unitprice priceeach stuckpreis einzelpreis prixunitaire prezzounitario preciounitario price preis prix prezzo precio';
