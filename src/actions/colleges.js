import groupBy from 'lodash/groupBy';

import { toDateString } from '../lib/dates';
import { sortPhotos } from '../lib/photos';
import {
    parseFields,
    removeUnstorableCharacters,
    schoolDetailsSchema,
    schoolSchema,
} from '../lib/schemas';
import { createSchoolFromScorecard, pickFacts } from '../lib/schools';
import { collegeRepository } from '../storage/collegeRepository';
import { entryRepository } from '../storage/entryRepository';
import { photoRepository } from '../storage/photoRepository';
import { wishlistRepository } from '../storage/wishlistRepository';
import { assertCapacity } from './limits';
import { removePhotoFiles } from './photoFiles';
import { syncReminders } from './reminders';

export function listCollegeSummaries({ database }) {
    return database.read(collegeRepository.listSummaries);
}

/** Returns every college in journal order, each with its entries. */
export async function listCollegesWithEntries({ database }) {
    return database.read(async connection => {
        const colleges = await collegeRepository.listRows(connection);
        const entriesByCollege = groupBy(await entryRepository.listRows(connection), 'collegeId');
        return colleges.map(college => ({
            ...college,
            entries: entriesByCollege[college.id] ?? [],
        }));
    });
}

/** Returns the college with its entries and photos; `college` is null when it does not exist. */
export function getVisit({ database }, collegeId) {
    return database.read(async connection => ({
        college: await collegeRepository.findRow(connection, { id: collegeId }),
        entries: await entryRepository.listRows(connection, { collegeId }),
        photos: sortPhotos(await photoRepository.listRows(connection, { collegeId })),
    }));
}

/** Returns the college and the wishlist item that have the school's scorecardId, or nulls. */
export function findDuplicates({ database }, { scorecardId }) {
    // In SQL, NULL equals nothing, so a manually added school has no duplicates.
    return database.read(async connection => ({
        college: await collegeRepository.findRow(connection, { scorecardId }),
        wishlistItem: await wishlistRepository.findRow(connection, { scorecardId }),
    }));
}

/** Inserts a college within the limit, in the caller's transaction, and returns its id. */
export async function insertCollege(services, connection, school, visitDate) {
    await assertCapacity(services, connection, 'colleges');
    const now = services.clock.now();
    const college = {
        ...parseFields(schoolSchema, school),
        id: services.generateId(),
        visitDate: visitDate ?? toDateString(now),
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
    };
    await collegeRepository.insertRows(connection, [college]);
    return college.id;
}

export function createCollege(services, school) {
    return services.database.transact(connection => insertCollege(services, connection, school));
}

function updateCollege({ database, clock }, collegeId, changes) {
    const updatedAt = clock.now().toISOString();
    return database.transact(connection =>
        collegeRepository.updateRow(connection, collegeId, { ...changes, updatedAt }),
    );
}

export async function updateCollegeDetails(services, collegeId, details) {
    await updateCollege(services, collegeId, parseFields(schoolDetailsSchema, details));
}

export function updateVisitDate(services, collegeId, visitDate) {
    return updateCollege(services, collegeId, { visitDate });
}

/** Replaces a manually added college's details and facts with those of a search result. */
export async function attachSchool(services, collegeId, school) {
    await updateCollege(services, collegeId, parseFields(schoolSchema, school));
}

/** Refetches the facts, and resolves to false when Scorecard no longer lists the school. */
export async function refreshFacts(services, college) {
    const record = await services.scorecardClient.getSchool(college.scorecardId);
    if (!record) return false;
    await updateCollege(services, college.id, pickFacts(createSchoolFromScorecard(record)));
    return true;
}

export function saveEntries({ database, clock, generateId }, collegeId, entries) {
    const updatedAt = clock.now().toISOString();
    return database.transact(async connection => {
        for (const entry of entries) {
            const note = removeUnstorableCharacters(entry.note);
            await entryRepository.upsertRow(connection, {
                ...entry,
                id: generateId(),
                collegeId,
                note,
                updatedAt,
            });
        }
        await collegeRepository.updateRow(connection, collegeId, { updatedAt });
    });
}

export async function deleteCollege(services, collegeId) {
    const photos = await services.database.transact(async connection => {
        const rows = await photoRepository.listRows(connection, { collegeId });
        await collegeRepository.deleteRows(connection, { id: collegeId });
        return rows;
    });
    await removePhotoFiles(
        services,
        photos.map(photo => photo.fileName),
    );
    // A plan that was journaled as this college may be upcoming again.
    await syncReminders(services);
}
