import type { SheetField } from '@field-agent/contract';
import { type Cell, cellText, keyword } from './cells.ts';

type Names = Partial<Record<SheetField, string>>;

// Each list is best first, spelt as `keyword` leaves a header.

/** These may follow a word for the receiving side: "Shipping City", "dropoff.address". */
const DROP_NAMES: Names = {
  customerName: 'name fullname contactname addresscontactname nombre nom nome',
  firstName: 'firstname givenname vorname prenom',
  lastName: 'lastname surname familyname nachname apellido apellidos',
  company: 'company companyname addressname addressalias alias firma empresa',
  customerPhone: `phone phonenumber phoneno mobile mobilenumber mobileno mobilephone telephone telephonenumber tel cell
    cellphone contactnumber contactno contactphone addresstelephone whatsapp telefon telefonnummer handy telefono telefone`,
  customerEmail: 'email emailaddress notifyemail mail correo',
  address: `address fulladdress address1 addressline1 streetaddress street street1 streetname adresse lieferadresse
    anschrift straße strasse direccion endereco indirizzo adres`,
  houseNumber: 'housenumber houseno streetnumber hausnummer hausnr huisnummer',
  address2: 'address2 addressline2 street2 apartment apt suite flat',
  city: 'city citytown town suburb ort stadt ville ciudad cidade',
  state: 'state stateprovince province county',
  postcode: 'postcode postalcode zip zipcode zippostalcode pincode plz postleitzahl codepostal codigopostal cep',
  country: 'country countrycode land pays pais',
  dropLat: 'lat latitude cachedlat',
  dropLng: 'lng lon long longitude cachedlng',
  mapLink: 'maplink mapslink googlemaps googlemapslink coordinates gps latlng latlong',
  date: 'date day scheduledate scheduleddate duedate dayscheduledforyymmdd lieferdatum datum fecha',
  start: `scheduledstart windowstart timewindowstart starttime start completeafter after earliest timefrom startbefore
    localtimewindowstart timeslot timewindow window slot time datetime collectiontime von uhrzeit zeitfenster hora heure`,
  end: `scheduledend windowend timewindowend endtime end completebefore before latest until timeto deadline deliverby
    localtimewindowend bis`,
  notes: `notes note dispatchnotes taskdetails instructions specialinstructions comments comment remarks
    addressdescription notiz hinweis bemerkung notas`,
  item: 'lineitemname item items itemname itemdescription product productname packages',
};

/** These follow a word for the sending side: "Pickup Phone", "merchant_name". */
const PICKUP_NAMES: Names = {
  merchantName: 'name addressname',
  merchantPhone: DROP_NAMES.customerPhone,
  pickupAddress: 'address address1 addressline1 street location from address2 addressline2 city state postcode zip',
  pickupLat: 'lat latitude',
  pickupLng: 'lng lon long longitude',
  readyAt: 'time timeslot window',
  notes: 'notes comments instructions addressdescription',
};

/** Only whole headers. "Delivery fee" and "Shipping" are what the customer paid, and so are no names of the fee. */
const OTHER_NAMES: Names = {
  orderId: `externalid ordernumber orderno orderid orderref orderreference dono order reference ref bestellnummer
    trackingno trackingnumber taskid id`,
  customerName: 'customer recipient client consignee deliverto collectfrom kunde empfanger cliente',
  address: 'dropoff destination',
  merchantName: 'merchant',
  pickupAddress: 'pickup abholadresse',
  readyAt: 'readyat',
  fee: 'agentfee agentsfee driverfee courierfee riderfee agentpay driverpay courierpay riderpay earning fee',
  currency: 'currency ordercurrency',
  template: 'template tasktemplate',
  team: 'team teamname',
  barcodes: 'barcodes barcode parcelbarcode parcelbarcodes packagebarcode',
  quantity: 'lineitemquantity itemquantity quantity qty',
  collect: 'cashtocollect amounttocollect tocollect collect cod codamount cashondelivery outstandingbalance',
  paymentMethod: 'paymentmethod',
  orderTotal: 'ordertotal total',
  stopType: 'detrackjobtype stoptype tasktype servicetype jobtype type',
  status: 'status orderstatus taskstatus fulfillmentstatus financialstatus',
  cancelledAt: 'cancelledat canceledat',
  itemStatus: 'lineitemfulfillmentstatus',
  itemShips: 'lineitemrequiresshipping',
};

const DROP_WORDS = 'shipping shipto delivery dropoff drop destination recipient receiver consignee customer extfield';

/** A lower rank is a better claim to the field. */
export type Meaning = { field: SheetField; rank: number };

const MEANINGS = new Map<string, Meaning>();
for (const [prefixes, names] of [
  [DROP_WORDS, DROP_NAMES],
  ['pickup merchant sender', PICKUP_NAMES],
  ['', DROP_NAMES],
  ['', OTHER_NAMES],
  ['billing', DROP_NAMES],
] as const) {
  for (const prefix of prefixes.split(' ')) {
    for (const [field, list] of Object.entries(names) as [SheetField, string][]) {
      for (const name of list.split(/\s+/)) MEANINGS.set(prefix + name, { field, rank: MEANINGS.size });
    }
  }
}

export function meaningOf(header: string): Meaning | undefined {
  // WooCommerce numbers the columns of an order's items.
  const name = keyword(header)
    .replace(/^lineitem\d+$/, 'item')
    .replace(/^productitem\d+(name|quantity)$/, 'item$1');
  return MEANINGS.get(name) ?? MEANINGS.get(keyword(header.replace(/[([][^()[\]]*[)\]]$/, '')));
}

export function countKnownNames(cells: Cell[]): number {
  return new Set(cells.flatMap((cell) => meaningOf(cellText(cell))?.field ?? [])).size;
}
