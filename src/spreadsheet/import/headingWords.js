// What fleets call each field, beside the app's own labels. Where a file has two for one field, the earlier wins.
// Case, accents, punctuation and small words don't count, and "no" stands for "#", "number", "n°" and the like.
export const HEADINGS = {
  name: `asset name, vehicle name, unit name, equipment name, vessel name, boat name, unit no, unit id, fleet no,
    fleet id, truck no, bus no, van no, car no, vehicle no, asset no, equipment no, asset identifier, asset id,
    vehicle id, equipment id, truck id, bus id, van id, asset tag, asset code, equipment code, vehicle code, unit,
    asset label, property tag, property no, inventory no, inventory tag, no inventario, no inventaire, sigla,
    agency vehicle no, agency vehicle id, plant no, plant id, no activo, no actif, fleet code, unit code, state id,
    city id, county id, control no, no economico, no eco, no interno, no unidad, no parc, code parc, no vehicule,
    no interne, call sign, nickname, id, stock no, asset, vehicle, truck, bus, vessel, boat, equipment, equip, veh,
    apparatus, machine, unidad, equipo, vehiculo, movil, interno, vehicule, equipement, engin, cod, codigo, code,
    identifier, identifiant, ref, reference, referencia, stock, designation, device name, device,
    shop no`,
  kind: `asset kind, asset type, vehicle type, equipment type, unit type, type, category, class, body type, body style,
    classification, tipo equipo, tipo vehiculo, tipo unidad, categoria, clase, type vehicule, genre, famille, familia,
    body, carroceria, carrosserie`,
  vin: `vin no, vin sn, vin serial, serial vin, vehicle identification no, chassis no, chassis, niv, chasis, no chasis,
    bastidor, no bastidor, no chassis`,
  make: 'manufacturer, brand, maker, mfr, mfg, builder, fabricante, constructeur, fabricant',
  model:
    'make model, make variant, year make model, marca modelo, marque modele, linea, submarca',
  year: `model year, make year, chassis year, yr, year manufacture, manufacture year, mfg year, year built, build year,
    built, yom, ano modelo, ano fabricacion, anio, millesime, mise circulation, date mise circulation,
    date first registration, year first registration, date registered, first registered, registration date,
    fecha matriculacion, date 1ere mec, date mec, my`,
  plate: `license plate, licence plate, no plate, plate no, reg plate, registration, registration no, reg, reg no, rego,
    registration mark, reg mark, vrm, vrn, placa, placas, patente, matricula, dominio, chapa, no chapa, state tag, ppu,
    immatriculation, immat, plaque, tablilla, tag no, tag, license, licence, lic`,
  serial: 'serial no, serial, sn, s n, hull no, hull id, hin, no serie, serie',
  group: `depot, site, branch, yard, garage, department, dept, division, location, base, sub company, subsidiary,
    operation, plant, quarry, planta, chantier, project, proyecto, gerencia, filial, filiale, entity, entite, entidad,
    operacion, localisation, office, exploitation, terminal, agency, region, district, station, facility, cost center,
    cost centre, business unit, business line, area, fleet, team, building, marina, sede, sucursal, deposito,
    departamento, ubicacion, faena, obra, zona, flota, agence, departement, service, service utilisateur, secteur,
    affectation, emplacement, lieu, device group, directorate, dependencia, arrondissement, service area, bureau,
    campus, organization, centro costo, centro coste, direction, unit`,
  batteryCount: `no batteries, battery count, battery qty, battery quantity, qty batteries, blocks, no blocks, jars,
    cantidad baterias, nb batteries`,
  batteryCode: 'battery barcode, battery upc, upc, ean, upc ean, gtin',
  batteryLabels: 'battery names, battery positions',
  customerName: `customer, client, owner, customer last name, owner last name, company, cliente, propietario, empresa,
    proprietaire, societe`,
  customerPhone:
    'client phone, owner phone, phone, telephone, tel, mobile, cell phone, cell, telefono, celular, portable',
  customerEmail:
    'client email, owner email, email, email address, correo, correo electronico, courriel',
  testIntervalDays:
    'interval, interval days, test every, intervalo, intervalle',
  status:
    'active, is active, in service, estado, estatus, situacion, activo, statut, etat, actif',
  archived:
    'sold, retired, inactive, disposed, date sold, sold date, disposal date, vendido, fecha baja, vendu, date sortie',
  notes: `note, comments, comment, remarks, observaciones, comentarios, remarques, commentaires, commentaire,
    observations, description, descripcion`,
  assetId: '',
  rawCode: '',
};

// One of these words gives a longer heading away, as in "DMV License Plate Number".
export const KEY_WORDS = {
  vin: 'vin, niv',
  plate:
    'plate, placa, patente, placas, matricula, immatriculation, immat, plaque',
  serial: 'serial',
  year: 'year, yr, ano, annee, circulation, mec',
  make: 'make, manufacturer, marca, marque',
  model: 'model, modelo, modele',
  kind: 'type, category, class, tipo, categorie',
  group:
    'group, depot, site, branch, department, dept, division, location, garage, ubicacion, sede, adscripcion, agence',
  status: 'status, estado, statut',
  notes: 'notes, comments, remarks',
};

// With one of these, a longer heading is about something else, as in "Fuel type" or "Plate expiry".
export const OTHER_SUBJECTS = `date, fecha, expiry, expiration, expires, exp, renewal, due, state, province, country,
  cost, price, value, fuel, combustible, carburant, engine, motor, moteur, transmission, drive, tire, tyre, oil,
  battery, bateria, batterie, driver, conductor, chauffeur, secondary, previous, old, purchase, purchased, acquired,
  acquisition, compra, achat, fiscal, replacement, replace, lease, ownership, contract, insurance, seguro, permit,
  inspection, warranty, payment, gps, device, tracker, gateway, camera, route, radio, caisse, carroceria, meter, card,
  body, per, miles, count, first, last, in`;

// These add nothing to a heading: "Vehicle Make Name" is "Make".
export const PADDING_WORDS = `vehicle, veh, asset, equipment, equip, unit, truck, current, assigned, home, primary,
  name, no, code, description, desc, total, indicator, flag, vehiculo, equipo, actual, nombre, vehicule, nom`;
