import { createRepository } from './repository';

const repository = createRepository({
    table: 'photos',
    fields: ['id', 'collegeId', 'promptKey', 'fileName', 'width', 'height', 'createdAt'],
    order: 'sequence',
});

async function listFileNames(connection) {
    const row = await connection.getFirstAsync(
        'SELECT json_group_array(file_name) AS fileNames FROM photos',
    );
    return JSON.parse(row.fileNames);
}

export const photoRepository = { ...repository, listFileNames };
