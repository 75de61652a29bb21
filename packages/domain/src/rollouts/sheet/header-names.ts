import type { ImportField } from './import-fields';

/**
 * Headers in English and French, as `headerWords` reduces them. An `anywhere` name may be part of a longer
 * header ("Libellé Gare"); an `alone` name is too common a word for that.
 */
export const HEADER_NAMES: Record<ImportField, { anywhere: string; alone?: string }> = {
  reference: {
    anywhere:
      'reference, ref, code, id, identifiant, work order, order number, job number, ticket, numero commande, ' +
      'numero intervention, numero dossier, ordre travail, bon commande',
    alone: 'order, wo, ot, commande, dossier',
  },
  siteReference: {
    anywhere:
      'site reference, site ref, site code, site id, site number, store code, store id, store number, ' +
      'reference site, ref site, code site, id site, identifiant site, numero site, code magasin, ' +
      'numero magasin, code agence',
  },
  label: {
    anywhere: 'label, name, site name, store name, libelle, nom, nom site, nom lieu, intitule, enseigne',
    alone:
      'site, store, shop, branch, building, place, location, lieu, magasin, agence, etablissement, batiment',
  },
  houseNumber: { anywhere: 'house number, street number, numero rue, numero voie' },
  address: {
    anywhere: 'address, street, street name, adresse, rue, voie, nom rue, nom voie, libelle voie',
    alone: 'addr',
  },
  addressExtra: { anywhere: 'address 2, address line 2, adresse 2, adresse ligne 2, complement adresse' },
  postcode: { anywhere: 'postcode, post code, postal code, zip, zip code, zipcode, code postal, cp' },
  city: {
    anywhere: 'city, town, city name, ville, commune, localite, nom commune, nom ville, libelle commune',
  },
  lat: { anywhere: 'latitude, lat, y' },
  lng: { anywhere: 'longitude, lng, lon, long, x' },
  position: {
    anywhere:
      'position, coordinates, coords, gps, geo point, geopoint, geolocation, geometry, wkt, latlng, latlon, ' +
      'lat lng, lat lon, lat long, latitude longitude, y x, coordonnees, geolocalisation',
    alone: 'location, localisation',
  },
  positionLngFirst: { anywhere: 'lnglat, lonlat, lng lat, lon lat, long lat, longitude latitude, x y, xy' },
  contactName: {
    anywhere: 'contact, contact name, nom contact, interlocuteur, responsable, nom responsable',
  },
  contactPhone: {
    anywhere:
      'phone, telephone, tel, mobile, portable, contact phone, contact number, contact tel, ' +
      'contact telephone, contact mobile, telephone contact, tel contact',
  },
  accessNotes: {
    anywhere:
      'access, access notes, access code, access instructions, door code, acces, code acces, consignes acces, digicode',
  },
  service: {
    anywhere: 'service, service name, job type, prestation, type intervention, nature intervention',
    alone: 'work, task, job, intervention, travaux',
  },
  date: {
    anywhere: 'date, start date, window start, planned start, date debut',
    alone: 'day, start, from, earliest, jour, debut, du, plus tot',
  },
  startTime: {
    anywhere: 'start time, time slot, heure debut, heure rdv, creneau',
    alone: 'time, slot, start, from, heure, horaire, debut',
  },
  endDate: {
    anywhere:
      'end date, due date, window end, planned end, deadline, date fin, date limite, echeance, plus tard',
    alone: 'end, to, until, latest, fin, au',
  },
  endTime: { anywhere: 'end time, heure fin', alone: 'end, to, until, fin' },
  durationMin: { anywhere: 'duration, duree, estimated time, temps prevu, temps estime', alone: 'minutes' },
  durationHours: { anywhere: 'duration h, duration hours, duration hrs, duree h, duree heures' },
  instructions: {
    anywhere: 'instructions, instruction, consignes, consigne',
    alone:
      'description, notes, note, comment, comments, details, commentaire, commentaires, remarques, observations',
  },
};

/** A longer header with one of these words is about something else: "Client name", "Email address". */
export const OTHER_SUBJECTS =
  /\b(?:e?mail|courriel|ip|web|technici[ae]n|(?:client|customer) name|nom client|contract|contrat|insee|country|pays|region|departement|creat(?:ed|ion)|updated?|maj|export)\b/;
